import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {formatMeasurement} from '../../catalog/measurementUnits';
import {Text, Touchable} from '../../components';
import {createStyles} from '../../theme/theme';
import {getMeasurementColor} from './measurementColors';

const ROW_HEIGHT = 46;
const SHORT_WINDOW_HEIGHT = 700;

/**
 * The measurements under a viewport. A half row at the bottom shows that the list scrolls.
 *
 * @param {object} props
 * @param {{key: string, label: string, kind: string, status?: string, valueMm?: number, problem?: string}[]} props.rows
 * @param {number} [props.rowCapacity] reserves this many rows, so that the viewport keeps its size as `rows` change
 */
export function MeasurementList({rows, selectedKey, onSelect, rowCapacity = rows.length}) {
  const {t} = useTranslation('scans');
  const styles = useStyles();
  const scrollRef = useRef(null);
  const {height: windowHeight, fontScale} = useWindowDimensions();
  const visibleRowCount = Math.min(rowCapacity, windowHeight < SHORT_WINDOW_HEIGHT ? 2.5 : 3.5);
  const rowHeight = ROW_HEIGHT * Math.max(1, fontScale);
  const selectedIndex = rows.findIndex((row) => row.key === selectedKey);

  useEffect(() => {
    if (selectedIndex >= 0) {
      scrollRef.current?.scrollTo({y: Math.max(0, selectedIndex - 1) * rowHeight});
    }
  }, [selectedIndex, rowHeight]);

  return (
    <View style={[styles.card, {height: Math.min(visibleRowCount * rowHeight, windowHeight / 4) + 2}]}>
      <ScrollView ref={scrollRef} role="radiogroup" aria-label={t('measure.listLabel')} alwaysBounceVertical={false}>
        {rows.map((row, index) => (
          <MeasurementRow
            key={row.key}
            row={row}
            isSelected={index === selectedIndex}
            style={[{minHeight: rowHeight}, index > 0 && styles.divided]}
            onPress={() => onSelect(row.key)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function MeasurementRow({row, isSelected, style, onPress}) {
  const {t} = useTranslation('scans');
  const styles = useStyles();
  const color = getMeasurementColor(row);
  const hasValue = Number.isFinite(row.valueMm);
  const status = row.problem ? t(`measure.problems.${row.problem}`) : row.status;
  const detail = hasValue ? formatMeasurement(row.valueMm) : status;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[row.label, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected, style]}>
      <View style={[styles.dot, {borderColor: color}, hasValue && {backgroundColor: color}]} />
      <Text style={styles.label}>{row.label}</Text>
      <Text
        variant={hasValue ? 'body' : 'label'}
        weight={hasValue ? 'bold' : 'medium'}
        color={getDetailColor(row, hasValue, isSelected)}
        align="right"
        style={styles.detail}>
        {detail}
      </Text>
    </Touchable>
  );
}

function getDetailColor(row, hasValue, isSelected) {
  if (hasValue) {
    return 'text';
  }
  return row.problem || isSelected ? getMeasurementColor(row) : 'secondaryText';
}

const useStyles = createStyles(({colors, radii}) => ({
  card: {borderWidth: 1, borderColor: colors.border, borderRadius: radii.card, overflow: 'hidden'},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 2},
  divided: {borderTopWidth: 1, borderTopColor: colors.border},
  selected: {backgroundColor: colors.tint},
  dot: {width: 10, height: 10, borderRadius: 5, borderWidth: 2},
  label: {flex: 1},
  detail: {maxWidth: '45%'},
}));
