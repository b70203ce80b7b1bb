import moment from 'moment';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import Icon from 'react-native-vector-icons/MaterialCommunityIcons';
import {usePickerColors} from './usePickerColors';

const CELL_COUNT = 6 * 7;

function MonthButton({label, icon, onPress}) {
  const colors = usePickerColors();
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} style={styles.circle}>
      <Icon name={icon} size={26} color={colors.primary} />
    </Pressable>
  );
}

function DayButton({day, isSelected, isDisabled, onPress}) {
  const colors = usePickerColors();
  const unselectedColor = day.isSame(moment(), 'day') ? colors.primary : colors.text;
  return (
    <Pressable
      role="button"
      aria-label={day.format('LL')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.circle, isSelected && {backgroundColor: colors.primary}, isDisabled && styles.disabled]}>
      <Text style={[styles.day, {color: isSelected ? colors.onPrimary : unselectedColor}]}>{day.date()}</Text>
    </Pressable>
  );
}

/** Shows the month of selectedDay, a moment. The arrows move the selection by a month. */
export function MonthCalendar({selectedDay, minimumDate, maximumDate, onSelect}) {
  const colors = usePickerColors();
  const firstDay = selectedDay.clone().startOf('month').startOf('week');
  const days = Array.from({length: CELL_COUNT}, (_, dayIndex) => firstDay.clone().add(dayIndex, 'days'));

  const isOutOfRange = (day) =>
    Boolean((minimumDate && day.isBefore(minimumDate, 'day')) || (maximumDate && day.isAfter(maximumDate, 'day')));
  const moveMonth = (monthCount) => onSelect(selectedDay.clone().add(monthCount, 'months'));

  return (
    <View>
      <View style={styles.header}>
        <Text style={[styles.month, {color: colors.text}]}>{selectedDay.format('MMMM YYYY')}</Text>
        <MonthButton label="Previous month" icon="chevron-left" onPress={() => moveMonth(-1)} />
        <MonthButton label="Next month" icon="chevron-right" onPress={() => moveMonth(1)} />
      </View>
      <View style={styles.grid}>
        {moment.weekdaysShort().map((weekday) => (
          <Text key={weekday} style={[styles.weekday, {color: colors.mutedText}]}>
            {weekday}
          </Text>
        ))}
        {days.map((day) => (
          <View key={day.valueOf()} style={styles.cell}>
            {day.isSame(selectedDay, 'month') && (
              <DayButton
                day={day}
                isSelected={day.isSame(selectedDay, 'day')}
                isDisabled={isOutOfRange(day)}
                onPress={() => onSelect(day)}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', paddingLeft: 8},
  month: {flex: 1, fontFamily: 'Inter-Bold', fontSize: 20},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  weekday: {width: '14.28%', paddingVertical: 8, fontFamily: 'Inter-Medium', fontSize: 12, textAlign: 'center'},
  cell: {width: '14.28%', height: 42, alignItems: 'center'},
  circle: {width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center'},
  day: {fontFamily: 'Inter-Medium', fontSize: 16},
  disabled: {opacity: 0.3},
});
