import {listDemographics} from '../patients/patientText';
import {formatDottedInitials} from './orderText';

/** Returns the snapshot's clinical context as [{label, value}], for the specs screen and the printed sheet. */
export function describeClinicalContext({patient, diagnoses, level, activityLevel}, t) {
  return [
    {
      label: t('orders:specs.patient'),
      value: [formatDottedInitials(patient.initials), ...listDemographics(patient, t)].join(' · '),
    },
    {
      label: t('orders:specs.weight'),
      value: patient.weightKg && t('orders:specs.weightValue', {weightKg: patient.weightKg}),
    },
    {label: t('orders:specs.level'), value: level && t(`evaluations:levels.${level}`, {defaultValue: level})},
    {label: t('orders:specs.activityLevel'), value: activityLevel && t(`evaluations:activityLevels.${activityLevel}`)},
    {label: t('patients:fields.materialAllergies'), value: patient.materialAllergies, isWide: true},
    {
      label: t('orders:specs.diagnoses'),
      value: diagnoses.map(({code, label}) => `${code} ${label}`).join('\n'),
      isWide: true,
    },
  ].filter(({value}) => value);
}
