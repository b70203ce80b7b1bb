import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField, FormField, FormTextField, Pills, TimeField} from '../components';
import {addCalendarDays, toCalendarDate} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';
import {DELIVERY_LIMITS, LOCATION_ICONS, MAX_DAYS_AHEAD} from './deliveryRules';

export function DeliveryFields({form, patient}) {
  const {t} = useTranslation('deliveries');
  const today = toCalendarDate(useServices().clock.now());
  const {control} = form;
  const locationType = useWatch({control, name: 'locationType'});

  /** Date and time form one instant, so a change to either can clear the other's error. */
  function changeSchedule(onChange, value) {
    onChange(value);
    form.clearErrors(['date', 'time']);
  }

  /** Fills in the patient's address for a home visit, unless the user typed another address. */
  function changeLocationType(onChange, value) {
    onChange(value);
    if (['', patient.address].includes(form.getValues('address'))) {
      form.setValue('address', value === 'home' ? patient.address : '');
    }
  }

  return (
    <>
      <FormField
        control={control}
        name="date"
        render={({onChange, ...field}) => (
          <DateField
            {...field}
            label={t('fields.date')}
            minimumDate={today}
            maximumDate={addCalendarDays(today, MAX_DAYS_AHEAD)}
            onChange={(value) => changeSchedule(onChange, value)}
          />
        )}
      />
      <FormField
        control={control}
        name="time"
        render={({onChange, ...field}) => (
          <TimeField {...field} label={t('fields.time')} onChange={(value) => changeSchedule(onChange, value)} />
        )}
      />
      <FormField
        control={control}
        name="locationType"
        render={({value, onChange}) => (
          <Pills
            label={t('fields.location')}
            options={Object.entries(LOCATION_ICONS).map(([type, icon]) => ({
              value: type,
              icon,
              label: t(`locations.${type}`),
            }))}
            value={value}
            onChange={(type) => changeLocationType(onChange, type)}
          />
        )}
      />
      {locationType !== 'clinic' && (
        <FormTextField
          control={control}
          name="address"
          label={t('fields.address')}
          maxLength={DELIVERY_LIMITS.address.maxLength}
          autoCapitalize="words"
          autoComplete="off"
          next="recipient"
        />
      )}
      <FormTextField
        control={control}
        name="recipient"
        label={t('fields.recipient')}
        maxLength={DELIVERY_LIMITS.recipient.maxLength}
        autoCapitalize="words"
        autoComplete="off"
        next="note"
      />
      <FormTextField
        control={control}
        name="note"
        label={t('fields.note')}
        hint={t('form.noteHint')}
        maxLength={DELIVERY_LIMITS.note.maxLength}
        isOptional
        multiline
      />
    </>
  );
}
