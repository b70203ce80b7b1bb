import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import fieldLimits from '../api/generated/fieldLimits.json';
import {useDialogs} from '../components';
import {useOrderCommands} from '../orders/useOrderCommands';

/** Returns the commands that end a delivery without handing the device over. Both return the order to ready. */
export function useDeliveryCommands(delivery) {
  const {t} = useTranslation('deliveries');
  const navigation = useNavigation();
  const {confirm, promptText} = useDialogs();
  const {canPerform, runTransition} = useOrderCommands(delivery.order);
  const deliveryId = delivery.id;
  const createChanges = (patch) => [{type: 'delivery', id: deliveryId, patch}];

  async function failDelivery() {
    const reason = await promptText({
      title: t('failure.title'),
      message: t('failure.message'),
      label: t('orders:reason'),
      confirmLabel: t('failure.action'),
      maxLength: fieldLimits.FailDeliveryInput.failReason.maxLength,
      multiline: true,
      onSubmit: (failReason) =>
        runTransition('failDelivery', (batch) => ({
          payload: {deliveryId, failReason},
          note: failReason,
          changes: createChanges({state: 'failed', failReason, completedAt: batch.now}),
        })),
    });
    if (reason) {
      navigation.popTo('OrderDetail', {orderId: delivery.orderId});
    }
  }

  async function cancelDelivery() {
    const isConfirmed = await confirm({
      title: t('cancellation.title'),
      message: t('cancellation.message'),
      confirmLabel: t('cancellation.action'),
      cancelLabel: t('cancellation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runTransition('cancelDelivery', {payload: {deliveryId}, changes: createChanges({state: 'cancelled'})});
    }
  }

  return {
    canEndDelivery: delivery.state === 'scheduled' && canPerform('completeDelivery'),
    failDelivery,
    cancelDelivery,
  };
}
