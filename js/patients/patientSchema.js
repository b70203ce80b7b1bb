import pick from 'lodash/pick';
import {z} from 'zod';
import fieldLimits from '../api/generated/fieldLimits.json';
import {toCalendarDate} from '../utilities/dates';
import {findBirthDateError, formatTypedBirthDate, parseBirthDate} from './birthDate';

export const PATIENT_LIMITS = fieldLimits.PatientInput;
export const SEXES = ['f', 'm', 'x', 'unknown'];

export const EMPTY_PATIENT_VALUES = {
  firstName: '',
  lastName: '',
  dob: '',
  sex: 'unknown',
  mrn: '',
  phone: '',
  email: '',
  emailOptIn: false,
  address: '',
  payer: '',
  materialAllergies: '',
  notes: '',
};

const MINIMUM_PHONE_DIGIT_COUNT = 7;
const emailSchema = z.email();

function createTextSchema(fieldName) {
  return z.string().trim().max(PATIENT_LIMITS[fieldName].maxLength, 'common:validation.too_long');
}

function isPhoneNumber(text) {
  return text.replace(/\D/g, '').length >= MINIMUM_PHONE_DIGIT_COUNT;
}

function isEmailAddress(text) {
  return emailSchema.safeParse(text).success;
}

/** Returns the schema that converts typed values into a savePatient payload. Its messages are translation keys. */
export function createPatientSchema(now) {
  const today = toCalendarDate(now);
  return z
    .object({
      firstName: createTextSchema('firstName').min(1, 'patients:errors.firstNameRequired'),
      lastName: createTextSchema('lastName').min(1, 'patients:errors.lastNameRequired'),
      dob: z
        .string()
        .trim()
        .min(1, 'patients:errors.dobRequired')
        .transform(parseBirthDate)
        .superRefine((dob, context) => {
          const error = findBirthDateError(dob, today);
          if (error) {
            context.addIssue({code: 'custom', message: `patients:errors.${error}`});
          }
        }),
      sex: z.enum(SEXES),
      mrn: createTextSchema('mrn'),
      phone: createTextSchema('phone').refine((text) => text === '' || isPhoneNumber(text), 'common:validation.phone'),
      email: createTextSchema('email')
        .toLowerCase()
        .refine((text) => text === '' || isEmailAddress(text), 'common:validation.email'),
      emailOptIn: z.boolean(),
      address: createTextSchema('address'),
      payer: createTextSchema('payer'),
      materialAllergies: createTextSchema('materialAllergies'),
      notes: createTextSchema('notes'),
    })
    .transform((payload) => ({...payload, emailOptIn: payload.emailOptIn && payload.email !== ''}));
}

export function toPatientFormValues(patient) {
  return {...pick(patient, Object.keys(EMPTY_PATIENT_VALUES)), dob: formatTypedBirthDate(patient.dob)};
}
