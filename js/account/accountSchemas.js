import {z} from 'zod';
import fieldLimits from '../api/generated/fieldLimits.json';

export const accountLimits = fieldLimits.RegisterRequest;
export const RESET_CODE_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'account:errors.emailRequired')
  .pipe(z.email({pattern: z.regexes.unicodeEmail, error: 'common:validation.email'}));

const currentPasswordSchema = z.string().min(1, 'account:errors.passwordRequired');
const newPasswordSchema = z.string().min(accountLimits.password.minLength, 'account:errors.passwordTooShort');

export const signInSchema = z.object({email: emailSchema, password: currentPasswordSchema});

export const registrationSchema = z.object({
  displayName: z.string().trim().min(1, 'account:errors.nameRequired'),
  email: emailSchema,
  password: newPasswordSchema,
});

export const resetRequestSchema = z.object({email: emailSchema});

export const passwordResetSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), 'account:errors.resetCodeFormat'),
  password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({currentPassword: currentPasswordSchema, newPassword: newPasswordSchema});

export function createDeletionSchema(hasPassword) {
  return z.object({password: hasPassword ? currentPasswordSchema : z.string()});
}
