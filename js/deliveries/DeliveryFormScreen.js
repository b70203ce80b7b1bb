import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Screen, ScrollBody, useDiscardGuard, useSnackbar} from '../components';
import {formatDeviceTitle} from '../orders/orderText';
import {useOrderCommands} from '../orders/useOrderCommands';
import {formatPatientName} from '../patients/patientText';
import {useFormDraft} from '../sync/useFormDraft';
import {useWrite} from '../sync/useWrite';
import {useServices} from '../utilities/ServicesContext';
import {useAsyncAction} from '../utilities/useAsyncAction';
import {DeliveryFields} from './DeliveryFields';
import {DeliveryLoader} from './DeliveryLoader';
import {
  createDeliveryFormValues,
  createDeliverySchema,
  createLocalDelivery,
  toDeliveryFormValues,
} from './deliveryRules';

/** Reschedules the delivery `deliveryId`, or books a new one when it is undefined. */
function DeliveryForm({order, latestDelivery, deliveryId}) {
  const {t} = useTranslation('deliveries');
  const navigation = useNavigation();
  const {clock} = useServices();
  const write = useWrite();
  const {showError} = useSnackbar();
  const runAction = useAsyncAction(showError);
  const {canPerform, runTransition} = useOrderCommands(order);
  const {patient} = order;
  const delivery = latestDelivery?.id === deliveryId ? latestDelivery : null;
  const failedDelivery = latestDelivery?.state === 'failed' ? latestDelivery : null;
  const canSave = deliveryId ? delivery?.state === 'scheduled' : canPerform('scheduleDelivery');
  const form = useForm({
    resolver: zodResolver(createDeliverySchema(() => clock.now(), delivery?.scheduledAt)),
    defaultValues: delivery
      ? toDeliveryFormValues(delivery)
      : createDeliveryFormValues({recipient: formatPatientName(patient), failedDelivery, now: clock.now()}),
  });
  const draft = useFormDraft({
    key: `delivery:${deliveryId ?? order.id}`,
    form,
    record: delivery,
    toValues: toDeliveryFormValues,
  });
  const {isDirty, isSubmitting, isSubmitSuccessful} = form.formState;
  const {allowLeave} = useDiscardGuard(isDirty, {onDiscard: draft.discard});

  function scheduleDelivery(payload) {
    return runTransition('scheduleDelivery', (batch) => {
      const id = batch.createId();
      return {
        payload: {deliveryId: id, ...payload},
        changes: [{type: 'delivery', id, create: createLocalDelivery(order.id, payload)}],
      };
    });
  }

  async function saveDelivery(payload) {
    await (deliveryId
      ? write((batch) => batch.save('delivery', {base: draft.getBase(), payload}))
      : scheduleDelivery(payload));
    draft.discard();
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen
      title={deliveryId ? t('form.rescheduleTitle') : t('form.newTitle')}
      subtitle={`${formatPatientName(patient)} · ${formatDeviceTitle(order, t)}`}
      leading="close"
      footer={
        <Button
          label={deliveryId ? t('form.save') : t('form.book')}
          isLoading={isSubmitting}
          isDisabled={!canSave}
          onPress={() => (deliveryId && !isDirty ? navigation.goBack() : runAction(form.handleSubmit(saveDelivery)))}
        />
      }>
      <ScrollBody gap={16}>
        {!canSave && !isSubmitting && !isSubmitSuccessful && (
          <Banner tone="warning" message={t('orderChanged', {status: t(`common:status.${order.status}`)})} />
        )}
        <DeliveryFields form={form} patient={patient} />
        {patient.emailOptIn && <Banner icon="email-outline" message={t('form.emailNotice', {email: patient.email})} />}
      </ScrollBody>
    </Screen>
  );
}

export function DeliveryFormScreen({route}) {
  const {t} = useTranslation('deliveries');
  const {orderId, deliveryId} = route.params;
  return (
    <DeliveryLoader orderId={orderId} title={t('detail.title')}>
      {({order, delivery}) => <DeliveryForm order={order} latestDelivery={delivery} deliveryId={deliveryId} />}
    </DeliveryLoader>
  );
}
