import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import fieldLimits from '../../api/generated/fieldLimits.json';
import {DateField, FormField, FormTextField} from '../../components';
import {toCalendarDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {EMPTY_FABRICATION_FIELDS, suggestDueDate} from '../orderRules';
import {getFabricatorContext} from '../orderText';
import {useOrderCommands} from '../useOrderCommands';
import {CommandSheet} from './CommandSheet';

const ADJUSTMENT_LEAD_TIME_DAYS = 5;

const returnSchema = z.object({note: z.string().trim().min(1, 'orders:return.noteRequired'), dueDate: z.string()});

export function ReturnSheet({order, onClose}) {
  const {t} = useTranslation('orders');
  const now = useServices().clock.now();
  const {runTransition} = useOrderCommands(order);
  const form = useForm({
    resolver: zodResolver(returnSchema),
    defaultValues: {note: '', dueDate: suggestDueDate(ADJUSTMENT_LEAD_TIME_DAYS, now)},
  });

  function returnOrder({note, dueDate}) {
    return runTransition('returnOrder', {
      payload: {note, dueDate},
      note,
      orderFields: {dueDate, ...EMPTY_FABRICATION_FIELDS},
    });
  }

  return (
    <CommandSheet
      form={form}
      title={t('return.title')}
      message={t('return.message', getFabricatorContext(order))}
      confirmLabel={t('return.action')}
      onSubmit={returnOrder}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="note"
        label={t('return.note')}
        maxLength={fieldLimits.ReturnInput.note.maxLength}
        multiline
      />
      <FormField
        control={form.control}
        name="dueDate"
        render={(field) => <DateField label={t('return.dueDate')} minimumDate={toCalendarDate(now)} {...field} />}
      />
    </CommandSheet>
  );
}
