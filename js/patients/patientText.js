import {computeAgeMonths} from '../utilities/dates';
import {getInitials} from '../utilities/text';

const MONTHS_PER_YEAR = 12;
const INFANT_AGE_LIMIT_MONTHS = 24;

export function formatPatientName(patient) {
  return `${patient.firstName} ${patient.lastName}`;
}

export function getPatientInitials(patient) {
  return getInitials(patient.firstName, patient.lastName);
}

/** "62 y", or "8 mo" for a child under two. */
export function formatAge(ageMonths, t) {
  return ageMonths < INFANT_AGE_LIMIT_MONTHS
    ? t('common:age.months', {count: ageMonths})
    : t('common:age.years', {count: Math.floor(ageMonths / MONTHS_PER_YEAR)});
}

/** Returns the age and, when it is known, the sex: ["62 y", "Female"]. */
export function listDemographics({ageMonths, sex}, t) {
  return sex === 'unknown' ? [formatAge(ageMonths, t)] : [formatAge(ageMonths, t), t(`common:sex.${sex}`)];
}

/** "62 y · Female · MRN 004817" */
export function formatPatientSummary(patient, now, t) {
  const parts = listDemographics({ageMonths: computeAgeMonths(patient.dob, now), sex: patient.sex}, t);
  return (patient.mrn ? [...parts, t('patients:mrnValue', {mrn: patient.mrn})] : parts).join(' · ');
}
