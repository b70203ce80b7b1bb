import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldLimits from '../api/generated/fieldLimits.json';
import {Banner, Button, FormTextField, Screen, ScrollBody, useDiscardGuard, useSnackbar} from '../components';
import {formatDeviceTitle} from '../orders/orderText';
import {useOrderCommands} from '../orders/useOrderCommands';
import {formatPatientName} from '../patients/patientText';
import {useFormDraft} from '../sync/useFormDraft';
import {useAsyncAction} from '../utilities/useAsyncAction';
import {DeliveryLoader} from './DeliveryLoader';
import {createLocalDelivery, getDeliveryAddress} from './deliveryRules';
import {completionSchema, createProofOfDelivery} from './proof/completionSchema';
import {ProofFields} from './proof/ProofFields';

function createCompletionOptions(batch, {deliveryId, outcome}) {
  const patch = {...outcome, state: 'delivered', completedAt: batch.now};
  return {payload: {deliveryId, ...outcome}, changes: [{type: 'delivery', id: deliveryId, patch}]};
}

function createWalkInOptions(batch, {orderId, recipient, outcome}) {
  const id = batch.createId();
  const fields = {
    ...outcome,
    recipient,
    locationType: 'clinic',
    state: 'delivered',
    scheduledAt: batch.now,
    completedAt: batch.now,
  };
  return {
    payload: {deliveryId: id, recipient, ...outcome},
    changes: [{type: 'delivery', id, create: createLocalDelivery(orderId, fields)}],
  };
}

/** Completes the delivery `deliveryId`. When it is undefined, books and completes a walk-in at the clinic. */
function DeliveryCompletionForm({order, latestDelivery, deliveryId, clinic}) {
  const {t} = useTranslation('deliveries');
  const navigation = useNavigation();
  const {showError} = useSnackbar();
  const runAction = useAsyncAction(showError);
  const {canPerform, runTransition} = useOrderCommands(order);
  const patientName = formatPatientName(order.patient);
  const delivery = latestDelivery?.id === deliveryId ? latestDelivery : null;
  const canSave = deliveryId ? canPerform('completeDelivery') && Boolean(delivery) : canPerform('deliverOrder');
  const form = useForm({
    resolver: zodResolver(completionSchema),
    defaultValues: {
      fittingNote: '',
      signer: 'none',
      signerName: '',
      signerRelationship: '',
      signaturePath: '',
      address: delivery ? getDeliveryAddress(delivery, clinic) : clinic.address,
      items: order.billingCodes,
    },
  });
  const draft = useFormDraft({key: `deliveryCompletion:${deliveryId ?? order.id}`, form});
  const {isDirty, isSubmitting, isSubmitSuccessful} = form.formState;
  const {allowLeave} = useDiscardGuard(isDirty, {onDiscard: draft.discard});

  async function completeDelivery(values) {
    await runTransition(deliveryId ? 'completeDelivery' : 'deliverOrder', (batch) => {
      const proofOfDelivery = createProofOfDelivery(values, {
        patientName,
        deviceName: order.deviceName,
        signedAt: batch.now,
      });
      const outcome = {fittingNote: values.fittingNote, proofOfDelivery};
      return deliveryId
        ? createCompletionOptions(batch, {deliveryId, outcome})
        : createWalkInOptions(batch, {
            orderId: order.id,
            recipient: proofOfDelivery?.signerName ?? patientName,
            outcome,
          });
    });
    draft.discard();
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen
      title={deliveryId ? t('completion.title') : t('orders:delivery.deliverNow')}
      subtitle={`${patientName} · ${formatDeviceTitle(order, t)}`}
      leading="close"
      footer={
        <Button
          label={t('completion.confirm')}
          icon="check"
          isLoading={isSubmitting}
          isDisabled={!canSave}
          onPress={() => runAction(form.handleSubmit(completeDelivery))}
        />
      }>
      <ScrollBody gap={16}>
        {!canSave && !isSubmitting && !isSubmitSuccessful && (
          <Banner tone="warning" message={t('orderChanged', {status: t(`common:status.${order.status}`)})} />
        )}
        <FormTextField
          control={form.control}
          name="fittingNote"
          label={t('fields.fittingNote')}
          hint={t('completion.fittingNoteHint')}
          maxLength={fieldLimits.CompleteDeliveryInput.fittingNote.maxLength}
          isOptional
          multiline
        />
        <ProofFields form={form} order={order} />
      </ScrollBody>
    </Screen>
  );
}

export function DeliveryCompletionScreen({route}) {
  const {t} = useTranslation('deliveries');
  const {orderId, deliveryId} = route.params;
  return (
    <DeliveryLoader orderId={orderId} title={t('detail.title')}>
      {({order, delivery, clinic}) => (
        <DeliveryCompletionForm order={order} latestDelivery={delivery} deliveryId={deliveryId} clinic={clinic} />
      )}
    </DeliveryLoader>
  );
}
