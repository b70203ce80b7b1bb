import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {DarkTheme, ScreenHeader, Text} from '../../components';
import {darkColors} from '../../theme/tokens';
import {Backdrop} from './Backdrop';

/** The always-dark frame of the screens that show a mesh. */
export function ScanScreenFrame({children, ...headerProps}) {
  return (
    <DarkTheme>
      <View style={styles.screen}>
        <ScreenHeader {...headerProps} />
        {children}
      </View>
    </DarkTheme>
  );
}

export function LoadingMesh({message}) {
  return (
    <View style={styles.loading}>
      <Backdrop />
      <ActivityIndicator aria-hidden size="large" color={darkColors.primary} />
      <View role="status">
        <Text color="secondaryText">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: darkColors.background},
  loading: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16},
});
