import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {useTheme} from '../../theme/theme';
import {ListRow} from '../lists/ListRow';

/** A row that toggles when any part of it is pressed. */
export function SwitchRow({value, onChange, isDisabled = false, ...rowProps}) {
  const {colors} = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} disabled={isDisabled} color={colors.primary} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
