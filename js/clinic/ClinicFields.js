import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormField, FormTextField, SelectField} from '../components';
import {useServices} from '../utilities/ServicesContext';
import {clinicLimits} from './clinicSchemas';
import {createTimeZoneOptions} from './timeZones';

function TimeZoneField({value, ...fieldProps}) {
  const {t} = useTranslation('clinic');
  const {clock} = useServices();
  const [options] = useState(() => createTimeZoneOptions(value, clock.now()));
  return (
    <SelectField
      label={t('fields.timeZone')}
      hint={t('fields.timeZoneHint')}
      options={options}
      value={value}
      {...fieldProps}
    />
  );
}

/** The fields of clinicDetailsSchema. */
export function ClinicFields({control}) {
  const {t} = useTranslation('clinic');
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        textContentType="organizationName"
        maxLength={clinicLimits.name.maxLength}
        next="address"
      />
      <FormTextField
        isOptional
        control={control}
        name="address"
        label={t('fields.address')}
        autoCapitalize="words"
        autoComplete="street-address"
        maxLength={clinicLimits.address.maxLength}
        next="phone"
      />
      <FormTextField
        isOptional
        control={control}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        maxLength={clinicLimits.phone.maxLength}
      />
      <FormField control={control} name="timeZone" render={(field) => <TimeZoneField {...field} />} />
    </>
  );
}
