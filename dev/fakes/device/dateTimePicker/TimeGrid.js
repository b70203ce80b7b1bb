import moment from 'moment';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {usePickerColors} from './usePickerColors';

const HALF_HOURS = Array.from({length: 20}, (_, slotIndex) => moment({hour: 8}).add(30 * slotIndex, 'minutes'));

/** Offers the half hours of a working day. selectedTime and onSelect use HH:mm. */
export function TimeGrid({selectedTime, onSelect}) {
  const colors = usePickerColors();
  return (
    <View style={styles.grid}>
      {HALF_HOURS.map((slot) => {
        const time = slot.format('HH:mm');
        const isSelected = time === selectedTime;
        return (
          <Pressable
            key={time}
            role="button"
            onPress={() => onSelect(time)}
            style={[styles.slot, {backgroundColor: isSelected ? colors.primary : colors.fill}]}>
            <Text style={[styles.label, {color: isSelected ? colors.onPrimary : colors.text}]}>
              {slot.format('LT')}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  slot: {flexBasis: '22%', flexGrow: 1, height: 44, borderRadius: 12, alignItems: 'center', justifyContent: 'center'},
  label: {fontFamily: 'Inter-Medium', fontSize: 13},
});
