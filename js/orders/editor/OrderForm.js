import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import fieldLimits from '../../api/generated/fieldLimits.json';
import {findReplacedOptions} from '../../catalog/deviceOptions';
import {
  Banner,
  Button,
  EmptyState,
  FormField,
  FormTextField,
  Inset,
  Screen,
  ScrollBody,
  useDiscardGuard,
  useSnackbar,
} from '../../components';
import {formatPatientName} from '../../patients/patientText';
import {ScanUploadBanner} from '../../scans/ScanUploadBanner';
import {useScansById} from '../../scans/useScans';
import {SyncBanner} from '../../sync/SyncBanner';
import {useAsyncAction} from '../../utilities/useAsyncAction';
import {AttachmentSection} from '../attachments/AttachmentSection';
import {listBillingSides} from '../billing/billingLines';
import {BillingSection} from '../billing/BillingSection';
import {useOrderAttachments} from '../orderQueries';
import {PresetPills, PresetStarButton} from '../presets/PresetControls';
import {SourceOrderBanner} from '../SourceOrderBanner';
import {DeviceCard} from './DeviceCard';
import {DraftMenu} from './DraftMenu';
import {EditorFrame} from './EditorFrame';
import {FabricatorCard} from './FabricatorCard';
import {OptionFields} from './OptionFields';
import {ScanChoices} from './ScanChoices';
import {useOrderForm} from './useOrderForm';
import {useSubmitOrder} from './useSubmitOrder';

export function OrderForm({order, references}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const {showSnackbar, showError} = useSnackbar();
  const runAction = useAsyncAction(showError);
  const scrollRef = useRef(null);
  const [missingField, setMissingField] = useState(null);
  const editor = useOrderForm(order, references);
  const {form, catalogItem, side, isDirty} = editor;
  const {allowLeave} = useDiscardGuard(isDirty, {onDiscard: editor.draft.discard});
  const {scans} = useScansById(editor.linkedScanIds);
  const {data: attachments = [], isSuccess: areAttachmentsLoaded} = useOrderAttachments(order.id);
  const isAttachmentPending = attachments.some(({uploadState}) => uploadState !== 'done');
  const isScanPending = editor.evaluationScans.some(
    ({id, uploadState}) => editor.linkedScanIds.includes(id) && uploadState !== 'done',
  );
  const replacedOptions = catalogItem.id === order.catalogItemId ? findReplacedOptions(catalogItem, order.options) : [];

  function closeEditor() {
    allowLeave();
    navigation.goBack();
  }

  const openOrderDetail = () => navigation.replace('OrderDetail', {orderId: order.id});

  async function openEvaluation() {
    await editor.saveDraftForMeasuring();
    navigation.navigate('Evaluation', {evaluationId: editor.evaluation.id, step: 'measurements', orderId: order.id});
  }

  const submitOrder = useSubmitOrder({
    order,
    editor,
    onFieldMissing(fieldName) {
      setMissingField(fieldName);
      scrollRef.current?.scrollTo({y: 0});
    },
    onEvaluationIncomplete: openEvaluation,
    onSubmitted() {
      allowLeave();
      openOrderDetail();
    },
  });

  async function saveDraftAndClose() {
    await editor.saveDraft();
    showSnackbar(t('editor.draftSaved'));
    closeEditor();
  }

  const submitWith = (handler) => () => runAction(form.handleSubmit(handler));
  const {isSubmitting} = form.formState;
  const isLocked = order.status !== 'draft' && !isSubmitting;

  // A form with unsaved input stays open after a colleague's submission, so that the user can copy the text.
  if (isLocked && !isDirty) {
    return (
      <EditorFrame>
        <EmptyState
          icon="lock-outline"
          title={t('editor.lockedTitle')}
          message={t('editor.lockedMessage')}
          actionLabel={t('editor.viewOrder')}
          onAction={openOrderDetail}
        />
      </EditorFrame>
    );
  }
  return (
    <Screen
      title={order.number ?? t('newOrder')}
      subtitle={[formatPatientName(order.patient), !isDirty && t('common:saved')].filter(Boolean).join(' · ')}
      leading="close"
      actions={
        <>
          {catalogItem.options.length > 0 && <PresetStarButton editor={editor} />}
          {!isLocked && <DraftMenu order={order} editor={editor} onDeleted={closeEditor} />}
        </>
      }
      footer={
        <>
          <Button
            label={t('editor.saveDraft')}
            variant="secondary"
            isDisabled={isSubmitting || isLocked}
            onPress={submitWith(saveDraftAndClose)}
          />
          <Button
            label={t('editor.submit')}
            isDisabled={isSubmitting || isLocked || isScanPending || isAttachmentPending || !areAttachmentsLoaded}
            onPress={submitWith(submitOrder)}
          />
        </>
      }>
      {isLocked && (
        <Inset>
          <Banner
            tone="warning"
            message={t('editor.submittedElsewhere')}
            actionLabel={t('editor.viewOrder')}
            onAction={openOrderDetail}
          />
        </Inset>
      )}
      {(isScanPending || isAttachmentPending) && (
        <Inset>
          {isScanPending ? (
            <ScanUploadBanner scans={scans} />
          ) : (
            <Banner icon="cloud-upload-outline" message={t('editor.attachmentPending')} />
          )}
        </Inset>
      )}
      <SyncBanner />
      <ScrollBody ref={scrollRef}>
        <SourceOrderBanner order={order} />
        {replacedOptions.length > 0 && (
          <Banner
            tone="warning"
            message={t('editor.replacedOptions', {labels: replacedOptions.map(({label}) => label).join(', ')})}
          />
        )}
        <DeviceCard
          editor={editor}
          references={references}
          isSideMissing={missingField === 'side'}
          onOpenEvaluation={isLocked ? undefined : submitWith(openEvaluation)}
        />
        <FabricatorCard
          editor={editor}
          fabricators={references.fabricators}
          isMissing={missingField === 'fabricator'}
        />
        <ScanChoices editor={editor} />
        <OptionFields
          key={`${catalogItem.id}:${side}`}
          control={form.control}
          catalogItem={catalogItem}
          side={side}
          hasScan={editor.linkedScanIds.length > 0}>
          <PresetPills editor={editor} />
        </OptionFields>
        <FormTextField
          control={form.control}
          name="labInstructions"
          label={t('labInstructions')}
          hint={t('editor.instructionsHint')}
          maxLength={fieldLimits.OrderInput.labInstructions.maxLength}
          isOptional
          multiline
        />
        <AttachmentSection order={order} canAdd />
        <FormField
          control={form.control}
          name="billingCodes"
          render={({value, onChange}) => (
            <BillingSection
              lines={value}
              onChange={onChange}
              suggestions={catalogItem.billingCodes}
              sides={listBillingSides(catalogItem, side)}
            />
          )}
        />
      </ScrollBody>
    </Screen>
  );
}
