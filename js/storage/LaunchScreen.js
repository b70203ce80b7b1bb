import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState, Logo} from '../components';
import {createStyles} from '../theme/theme';

/** Shown while the database opens, and when it cannot be opened. */
export function LaunchScreen({hasFailed, onRetry}) {
  const {t} = useTranslation('sync');
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {hasFailed ? (
        <EmptyState
          icon="database-alert-outline"
          title={t('launchFailure.title')}
          message={t('launchFailure.message')}
          actionLabel={t('common:actions.retry')}
          onAction={onRetry}
        />
      ) : (
        <Logo size={96} />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background},
}));
