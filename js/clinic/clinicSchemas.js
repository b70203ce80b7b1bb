import {z} from 'zod';
import fieldLimits from '../api/generated/fieldLimits.json';

export const clinicLimits = fieldLimits.ClinicCreationRequest;
export const CODE_INPUT_MAX_LENGTH = fieldLimits.MembershipRequest.inviteCode.maxLength;
const INVITE_CODE_LENGTH = 6;

export const ROLES_BY_CLINIC_KIND = {practice: ['clinician', 'admin'], lab: ['technician', 'admin']};

/** A code as typed or pasted, in upper case and without spaces or hyphens. */
const codeSchema = z.string().overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase());

export const joinSchema = z.object({
  inviteCode: codeSchema.length(INVITE_CODE_LENGTH, 'clinic:errors.inviteCodeFormat'),
});
export const labLinkSchema = z.object({labCode: codeSchema.min(1, 'clinic:errors.labCodeRequired')});

export const clinicDetailsSchema = z.object({
  name: z.string().trim().min(1, 'clinic:errors.nameRequired'),
  timeZone: z.string(),
  address: z.string().trim(),
  phone: z.string().trim(),
});

export const clinicCreationSchema = clinicDetailsSchema.extend({kind: z.enum(['practice', 'lab'])});
