import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import fieldLimits from '../../api/generated/fieldLimits.json';
import {useDialogs} from '../../components';
import {useDatabase} from '../../storage/queryHooks';
import {useWrite} from '../../sync/useWrite';
import {useServices} from '../../utilities/ServicesContext';
import {createLinkedOrderPayload} from '../editor/orderFormValues';
import {EMPTY_FABRICATION_FIELDS} from '../orderRules';
import {getFabricatorContext} from '../orderText';
import {useOrderCommands} from '../useOrderCommands';

/** Returns the practice's commands that ask a question first, or that start a new draft. */
export function usePracticeCommands(order, delivery) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const {clock} = useServices();
  const database = useDatabase();
  const write = useWrite();
  const {confirm, promptText} = useDialogs();
  const {canPerform, addTransition, runTransition} = useOrderCommands(order);
  const textContext = getFabricatorContext(order);

  function createCancelOptions(reason) {
    const changes =
      delivery?.state === 'scheduled' ? [{type: 'delivery', id: delivery.id, patch: {state: 'cancelled'}}] : [];
    return {
      payload: {reason},
      note: reason,
      orderFields: {holdReason: '', problem: null, statusBeforeHold: null},
      changes,
    };
  }

  async function withdrawOrder() {
    const isConfirmed = await confirm({
      icon: 'undo',
      title: t('withdraw.title'),
      message: t('withdraw.message', textContext),
      confirmLabel: t('withdraw.action'),
    });
    if (isConfirmed) {
      await runTransition('withdrawOrder', {
        orderFields: {snapshot: null, submissionId: null, additionalScanIds: [], ...EMPTY_FABRICATION_FIELDS},
      });
    }
  }

  function cancelOrder() {
    return promptText({
      title: t('cancel.title'),
      message: t('cancel.message', textContext),
      label: t('reason'),
      confirmLabel: t('cancel.action'),
      maxLength: fieldLimits.CancelInput.reason.maxLength,
      isRequired: false,
      isDestructive: true,
      multiline: true,
      onSubmit: (reason) => runTransition('cancelOrder', createCancelOptions(reason)),
    });
  }

  /** Opens a draft that repeats the order. A remake also cancels the order, if it is still open. */
  async function openLinkedDraft(remakeReason) {
    const catalogItem = await database.getRecord('catalogItem', order.catalogItemId);
    const payload = createLinkedOrderPayload({sourceOrder: order, catalogItem, remakeReason, now: clock.now()});
    const draft = await write((batch) => {
      if (remakeReason && canPerform('cancelOrder')) {
        addTransition(batch, 'cancelOrder', createCancelOptions(remakeReason));
      }
      return batch.save('order', {base: null, payload});
    });
    navigation.replace('OrderEditor', {orderId: draft.id});
  }

  function remakeOrder() {
    return promptText({
      title: t('remake.title'),
      message: t(canPerform('cancelOrder') ? 'remake.openMessage' : 'remake.closedMessage', textContext),
      label: t('reason'),
      confirmLabel: t('remake.confirm'),
      maxLength: fieldLimits.OrderInput.remakeReason.maxLength,
      multiline: true,
      onSubmit: openLinkedDraft,
    });
  }

  return {withdrawOrder, cancelOrder, remakeOrder, repeatOrder: () => openLinkedDraft('')};
}
