import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../theme/theme';
import {formatTime, formatWeekdayDate, toCalendarDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {PickerField} from './PickerField';

const TIME_FORMAT = 'HH:mm';

function SystemPickerField({pickerProps, onConfirm, ...fieldProps}) {
  const {DateTimePicker} = useServices();
  const {isDark} = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(date) {
    setIsOpen(false);
    onConfirm(date);
  }

  return (
    <>
      <PickerField onPress={() => setIsOpen(true)} {...fieldProps} />
      <DateTimePicker
        isVisible={isOpen}
        isDarkModeEnabled={isDark}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
        {...pickerProps}
      />
    </>
  );
}

/** value, minimumDate and maximumDate are calendar dates (YYYY-MM-DD). */
export function DateField({value, onChange, minimumDate, maximumDate, isClearable = false, ...fieldProps}) {
  const {t} = useTranslation('common');
  const now = useServices().clock.now();
  return (
    <SystemPickerField
      icon="calendar-blank-outline"
      text={value ? formatWeekdayDate(value, now) : ''}
      placeholder={t('fields.chooseDate')}
      onClear={isClearable ? () => onChange(null) : undefined}
      onConfirm={(date) => onChange(toCalendarDate(date))}
      pickerProps={{
        mode: 'date',
        date: moment(value || toCalendarDate(now))
          .hour(12)
          .toDate(),
        minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
        maximumDate: maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined,
      }}
      {...fieldProps}
    />
  );
}

/** value is a local time of day (HH:mm). */
export function TimeField({value, onChange, ...fieldProps}) {
  const {t} = useTranslation('common');
  // A fixed date without a daylight saving transition, so that every time of day exists.
  const time = moment(`2001-01-15T${value || '09:00'}`).toDate();
  return (
    <SystemPickerField
      icon="clock-outline"
      text={value ? formatTime(time) : ''}
      placeholder={t('fields.chooseTime')}
      onConfirm={(date) => onChange(moment(date).format(TIME_FORMAT))}
      pickerProps={{mode: 'time', date: time}}
      {...fieldProps}
    />
  );
}
