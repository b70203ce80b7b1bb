import {View} from 'react-native';
import {Logo} from '../components';
import {createStyles} from '../theme/theme';

/** Keeps patient data out of the snapshot that the system shows in the app switcher. */
export function AppSwitcherCover() {
  const styles = useStyles();
  return (
    <View testID="app-switcher-cover" style={styles.cover}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  cover: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background},
}));
