import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import fieldLimits from '../../api/generated/fieldLimits.json';
import {EntrySheet} from '../../catalog/editor/EntrySheet';
import {FormTextField} from '../../components';

const LIMITS = fieldLimits.BillingLine;

const billingLineSchema = z.object({
  code: z.string().trim().toUpperCase().min(1, 'orders:billing.codeRequired'),
  description: z.string().trim().min(1, 'orders:billing.descriptionRequired'),
  quantity: z
    .string()
    .trim()
    .regex(/^[1-9]\d?$/, 'orders:billing.quantityInvalid')
    .transform(Number),
});

/** Edits the code, description and quantity of `line`. Without onRemove it adds a new one. */
export function BillingLineSheet({line, onSave, onRemove, onClose}) {
  const {t} = useTranslation('orders');
  const form = useForm({
    resolver: zodResolver(billingLineSchema),
    defaultValues: {code: line.code, description: line.description, quantity: String(line.quantity)},
  });
  return (
    <EntrySheet title={t('billing.code')} form={form} onSave={onSave} onRemove={onRemove} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="code"
        label={t('billing.hcpcsCode')}
        maxLength={LIMITS.code.maxLength}
        autoCapitalize="characters"
        autoCorrect={false}
        next="description"
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('billing.description')}
        maxLength={LIMITS.description.maxLength}
        next="quantity"
      />
      <FormTextField control={form.control} name="quantity" label={t('billing.quantity')} keyboardType="number-pad" />
    </EntrySheet>
  );
}
