import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, FormField, FormTextField, Pills, SectionHeader, SwitchRow} from '../components';
import {computeAgeMonths, formatDate, toCalendarDate} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';
import {findBirthDateError, parseBirthDate} from './birthDate';
import {PATIENT_LIMITS, SEXES} from './patientSchema';
import {formatAge} from './patientText';

function PatientTextField({name, ...fieldProps}) {
  const {t} = useTranslation('patients');
  return (
    <FormTextField name={name} label={t(`fields.${name}`)} maxLength={PATIENT_LIMITS[name].maxLength} {...fieldProps} />
  );
}

/** Repeats the typed date in words, so that a swapped day and month is seen before the save. */
function BirthDateField({control}) {
  const {t} = useTranslation('patients');
  const now = useServices().clock.now();
  const dob = parseBirthDate(useWatch({control, name: 'dob'}));
  const isValid = findBirthDateError(dob, toCalendarDate(now)) === null;
  return (
    <FormTextField
      control={control}
      name="dob"
      label={t('fields.dob')}
      placeholder={t('form.dobPlaceholder')}
      hint={isValid ? `${formatDate(dob)} · ${formatAge(computeAgeMonths(dob, now), t)}` : undefined}
      keyboardType="numbers-and-punctuation"
      autoComplete="off"
      next="mrn"
    />
  );
}

function EmailOptInField({control}) {
  const {t} = useTranslation('patients');
  const hasEmail = useWatch({control, name: 'email', compute: (email) => email.trim() !== ''});
  if (!hasEmail) {
    return null;
  }
  return (
    <FormField
      control={control}
      name="emailOptIn"
      render={({value, onChange}) => (
        <Card>
          <SwitchRow
            title={t('fields.emailOptIn')}
            subtitle={t('form.emailOptInHint')}
            value={value}
            onChange={onChange}
          />
        </Card>
      )}
    />
  );
}

// Autofill is off in every field: the phone would offer the clinician's own details.
export function PatientFields({control}) {
  const {t} = useTranslation('patients');
  const nameProps = {control, autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off'};
  const optionalProps = {control, isOptional: true, autoComplete: 'off'};
  return (
    <>
      <PatientTextField {...nameProps} name="firstName" next="lastName" />
      <PatientTextField {...nameProps} name="lastName" next="dob" />
      <BirthDateField control={control} />
      <FormField
        control={control}
        name="sex"
        render={({value, onChange}) => (
          <Pills
            label={t('fields.sex')}
            options={SEXES.map((sex) => ({value: sex, label: t(`common:sex.${sex}`)}))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <PatientTextField {...optionalProps} name="mrn" autoCapitalize="characters" autoCorrect={false} next="phone" />

      <SectionHeader title={t('form.contactSection')} />
      <PatientTextField {...optionalProps} name="phone" keyboardType="phone-pad" next="email" />
      <PatientTextField
        {...optionalProps}
        name="email"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        next="address"
      />
      <EmailOptInField control={control} />
      <PatientTextField {...optionalProps} name="address" autoCapitalize="words" next="payer" />

      <SectionHeader title={t('form.careSection')} />
      <PatientTextField {...optionalProps} name="payer" autoCapitalize="words" next="materialAllergies" />
      <PatientTextField {...optionalProps} name="materialAllergies" hint={t('form.allergiesHint')} next="notes" />
      <PatientTextField {...optionalProps} name="notes" multiline />
    </>
  );
}
