import moment from 'moment';
import {useState} from 'react';
import {Modal, Pressable, StyleSheet, Text, TextInput, View} from 'react-native';
import {MonthCalendar} from './MonthCalendar';
import {TimeGrid} from './TimeGrid';
import {usePickerColors} from './usePickerColors';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

function PickerInput({label, ...inputProps}) {
  const colors = usePickerColors();
  return (
    <TextInput
      aria-label={label}
      style={[styles.input, {backgroundColor: colors.fill, color: colors.text}]}
      {...inputProps}
    />
  );
}

function PickerButton({label, isPrimary, isDisabled, onPress}) {
  const colors = usePickerColors();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: isPrimary ? colors.primary : colors.fill},
        isDisabled && styles.disabled,
      ]}>
      <Text style={[styles.buttonLabel, {color: isPrimary ? colors.onPrimary : colors.text}]}>{label}</Text>
    </Pressable>
  );
}

function PickerSheet({mode = 'date', date, minimumDate, maximumDate, onConfirm, onCancel}) {
  const colors = usePickerColors();
  const [dateText, setDateText] = useState(moment(date).format(DATE_FORMAT));
  const [timeText, setTimeText] = useState(moment(date).format(TIME_FORMAT));
  const typedDay = moment(dateText, DATE_FORMAT, true);
  const selection = moment(`${dateText} ${timeText}`, `${DATE_FORMAT} ${TIME_FORMAT}`, true);

  return (
    <View style={[styles.sheet, {backgroundColor: colors.surface}]}>
      {mode === 'time' ? (
        <TimeGrid selectedTime={timeText} onSelect={setTimeText} />
      ) : (
        <MonthCalendar
          selectedDay={typedDay.isValid() ? typedDay : moment(date)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={(day) => setDateText(day.format(DATE_FORMAT))}
        />
      )}
      <View style={styles.row}>
        {mode !== 'time' && (
          <PickerInput label="Picker date" placeholder={DATE_FORMAT} value={dateText} onChangeText={setDateText} />
        )}
        {mode !== 'date' && (
          <PickerInput label="Picker time" placeholder={TIME_FORMAT} value={timeText} onChangeText={setTimeText} />
        )}
      </View>
      <View style={styles.row}>
        <PickerButton label="Cancel" onPress={onCancel} />
        <PickerButton
          label="Confirm"
          isPrimary
          isDisabled={!selection.isValid()}
          onPress={() => onConfirm(selection.toDate())}
        />
      </View>
    </View>
  );
}

/**
 * Takes the props of react-native-modal-datetime-picker. A typed value is not limited to minimumDate and maximumDate,
 * so that tests can reach the app's own validation.
 */
export function FakeDateTimePicker({isVisible, ...sheetProps}) {
  if (!isVisible) {
    return null;
  }
  return (
    <Modal transparent onRequestClose={sheetProps.onCancel}>
      <View style={styles.scrim}>
        <PickerSheet {...sheetProps} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: '#0009'},
  sheet: {width: '100%', maxWidth: 480, gap: 12, padding: 16, borderTopLeftRadius: 24, borderTopRightRadius: 24},
  row: {flexDirection: 'row', gap: 12},
  input: {
    flex: 1,
    minWidth: 0,
    height: 44,
    borderRadius: 12,
    fontFamily: 'Inter-Medium',
    fontSize: 16,
    textAlign: 'center',
  },
  button: {flex: 1, height: 52, borderRadius: 14, alignItems: 'center', justifyContent: 'center'},
  buttonLabel: {fontFamily: 'Inter-SemiBold', fontSize: 16},
  disabled: {opacity: 0.4},
});
