import {z} from 'zod';
import fieldLimits from '../api/generated/fieldLimits.json';

export const fabricatorLimits = fieldLimits.FabricatorInput;

export const ICONS_BY_FABRICATOR_KIND = {workshop: 'hammer-wrench', external: 'truck-outline'};

export const EMPTY_FABRICATOR_VALUES = {kind: 'workshop', name: '', phone: '', email: ''};

export const fabricatorSchema = z.object({
  kind: z.enum(Object.keys(ICONS_BY_FABRICATOR_KIND)),
  name: z.string().trim().min(1, 'fabricators:errors.nameRequired'),
  phone: z.string().trim(),
  email: z
    .string()
    .trim()
    .toLowerCase()
    .refine((email) => email === '' || z.email().safeParse(email).success, 'common:validation.email'),
});

export function toFabricatorValues({kind, name, phone, email}) {
  return {kind, name, phone, email};
}
