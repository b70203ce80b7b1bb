import {StyleSheet, View} from 'react-native';
import {Text} from '../basics/Text';

/** A grid of labeled values. Fields without a value are omitted. */
export function DetailFields({fields, columnCount = 2}) {
  const columnStyle = {width: `${100 / columnCount}%`};
  return (
    <View style={styles.grid}>
      {fields
        .filter((field) => field && (field.value || field.value === 0))
        .map(({label, value, isWide}) => (
          <View key={label} accessible style={[styles.field, isWide ? styles.wideField : columnStyle]}>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
            <Text weight="semiBold" selectable>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 12},
  field: {paddingRight: 8},
  wideField: {width: '100%'},
});
