import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldLimits from '../../api/generated/fieldLimits.json';
import {DateField, FormField, FormTextField} from '../../components';
import {useWrite} from '../../sync/useWrite';
import {formatWeekdayDate, toCalendarDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {isPromisedAfterDueDate} from '../orderRules';
import {getFabricatorContext} from '../orderText';
import {useOrderCommands} from '../useOrderCommands';
import {CommandSheet} from './CommandSheet';

const LIMITS = fieldLimits.FabricationInput;

function PromisedDateField({control, dueDate}) {
  const {t} = useTranslation('orders');
  const now = useServices().clock.now();

  function formatHint(promisedDate) {
    const hintKey = isPromisedAfterDueDate({promisedDate, dueDate}) ? 'laterThanDue' : 'dueHint';
    return dueDate ? t(`fabrication.${hintKey}`, {date: formatWeekdayDate(dueDate, now)}) : undefined;
  }

  return (
    <FormField
      control={control}
      name="promisedDate"
      render={({value, onChange}) => (
        <DateField
          label={t('fabrication.promisedDate')}
          hint={formatHint(value)}
          value={value}
          onChange={onChange}
          minimumDate={toCalendarDate(now)}
          isOptional
          isClearable
        />
      )}
    />
  );
}

/**
 * Records the promised date and the shipment.
 * @param {'start' | 'finish' | 'update'} props.mode 'start' and 'finish' also advance the order.
 */
export function FabricationSheet({order, mode, onClose}) {
  const {t} = useTranslation('orders');
  const write = useWrite();
  const {runTransition} = useOrderCommands(order);
  const {promisedDate, carrier, trackingNumber} = order;
  const form = useForm({defaultValues: {promisedDate, carrier, trackingNumber}});

  async function saveFabrication(values) {
    const payload = {...values, carrier: values.carrier.trim(), trackingNumber: values.trackingNumber.trim()};
    const options = {payload, orderFields: payload};
    // advanceOrder keeps the stored value of an empty field, so only updateFabrication can clear one.
    const hasClearedField = Object.keys(payload).some((field) => order[field] && !payload[field]);
    if (mode === 'update' || hasClearedField) {
      await write((batch) => batch.command('updateFabrication', order, options));
    }
    if (mode !== 'update') {
      await runTransition('advanceOrder', options);
    }
  }

  return (
    <CommandSheet
      form={form}
      title={t(`fabrication.${mode}.title`)}
      message={t(`fabrication.${mode}.message`, getFabricatorContext(order))}
      confirmLabel={t(`fabrication.${mode}.action`)}
      onSubmit={saveFabrication}
      onClose={onClose}>
      {mode !== 'finish' && <PromisedDateField control={form.control} dueDate={order.dueDate} />}
      {mode !== 'start' && (
        <>
          <FormTextField
            control={form.control}
            name="carrier"
            label={t('fabrication.carrier')}
            maxLength={LIMITS.carrier.maxLength}
            autoCapitalize="words"
            isOptional
            next="trackingNumber"
          />
          <FormTextField
            control={form.control}
            name="trackingNumber"
            label={t('fabrication.trackingNumber')}
            maxLength={LIMITS.trackingNumber.maxLength}
            autoCapitalize="characters"
            autoCorrect={false}
            isOptional
          />
        </>
      )}
    </CommandSheet>
  );
}
