import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList, Text} from '../../components';

/**
 * A table of the rows of groupSpecsByKey. It has Left and Right columns when hasSideColumns is set.
 */
export function SpecTable({rows, hasSideColumns, renderValue, renderMarker}) {
  const {t} = useTranslation('common');
  const renderCell = (entry, key) => (
    <View key={key} style={styles.sideCell}>
      {entry ? renderValue(entry) : <Text color="secondaryText">–</Text>}
    </View>
  );

  return (
    <CardList>
      {hasSideColumns && (
        <View style={[styles.row, styles.header]}>
          <View style={styles.label} />
          {['left', 'right'].map((side) => (
            <View key={side} style={styles.sideCell}>
              <Text variant="label" color="secondaryText">
                {t(`side.${side}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {rows.map((row, index) => (
        <View key={row.key} style={styles.row}>
          {renderMarker?.(index)}
          <Text color="secondaryText" style={styles.label}>
            {row.label}
          </Text>
          {hasSideColumns ? (
            [renderCell(row.left, 'left'), renderCell(row.right, 'right')]
          ) : (
            <View style={styles.cell}>{renderValue(row.entries[0])}</View>
          )}
        </View>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 46, paddingHorizontal: 14, paddingVertical: 8},
  header: {minHeight: 36},
  label: {flex: 1},
  cell: {maxWidth: '55%', alignItems: 'flex-end'},
  sideCell: {width: '25%', alignItems: 'flex-end'},
});
