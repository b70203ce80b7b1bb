import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import fieldLimits from '../../api/generated/fieldLimits.json';
import {FormField, FormTextField, Pills} from '../../components';
import {getFabricatorContext} from '../orderText';
import {useOrderCommands} from '../useOrderCommands';
import {CommandSheet} from './CommandSheet';

const PROBLEMS = ['rescanNeeded', 'measurementUnclear', 'materialUnavailable'];

const holdSchema = z.object({problem: z.null(), reason: z.string().trim().min(1, 'orders:hold.reasonRequired')});
const problemSchema = z.object({problem: z.enum(PROBLEMS, 'orders:hold.problemRequired'), reason: z.string().trim()});

/** Puts the order on hold with a typed reason or, when isProblem is set, with one of the fabricator's problems. */
export function HoldSheet({order, isProblem, onClose}) {
  const {t} = useTranslation('orders');
  const {runTransition} = useOrderCommands(order);
  const form = useForm({
    resolver: zodResolver(isProblem ? problemSchema : holdSchema),
    defaultValues: {problem: null, reason: ''},
  });

  function holdOrder({problem, reason}) {
    return runTransition('holdOrder', {
      payload: {problem, reason},
      note: reason,
      orderFields: {problem, holdReason: reason, statusBeforeHold: order.status},
    });
  }

  return (
    <CommandSheet
      form={form}
      title={isProblem ? t('hold.flag') : t('hold.title')}
      message={isProblem ? t('hold.flagMessage') : t('hold.message', getFabricatorContext(order))}
      confirmLabel={t('hold.action')}
      onSubmit={holdOrder}
      onClose={onClose}>
      {isProblem && (
        <FormField
          control={form.control}
          name="problem"
          render={(field) => (
            <Pills
              label={t('hold.problem')}
              options={PROBLEMS.map((value) => ({value, label: t(`problems.${value}`)}))}
              {...field}
            />
          )}
        />
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={isProblem ? t('hold.details') : t('reason')}
        maxLength={fieldLimits.HoldInput.reason.maxLength}
        isOptional={isProblem}
        multiline
      />
    </CommandSheet>
  );
}
