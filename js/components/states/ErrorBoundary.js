import {Component} from 'react';
import {View} from 'react-native';
import {i18n} from '../../locales/i18n';
import {createStyles} from '../../theme/theme';
import {EmptyState} from './EmptyState';

function CrashState({onRetry}) {
  return (
    <View style={useStyles().container}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={i18n.t('states.crashTitle')}
        message={i18n.t('states.crashMessage')}
        actionLabel={i18n.t('actions.retry')}
        actionIcon="refresh"
        onAction={onRetry}
      />
    </View>
  );
}

/** Replaces children that throw while rendering with fallback({reset}), or with a default message. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  reset = () => this.setState({hasError: false});

  render() {
    const {children, fallback} = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return fallback ? fallback({reset: this.reset}) : <CrashState onRetry={this.reset} />;
  }
}

const useStyles = createStyles(({colors}) => ({container: {flex: 1, backgroundColor: colors.background}}));
