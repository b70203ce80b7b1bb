import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import fieldLimits from '../../api/generated/fieldLimits.json';
import {
  Banner,
  Button,
  FormField,
  FormTextField,
  OverflowMenu,
  Pills,
  Screen,
  ScrollBody,
  SelectField,
  useDialogs,
  useDiscardGuard,
  useSnackbar,
} from '../../components';
import {useFormDraft} from '../../sync/useFormDraft';
import {useWrite} from '../../sync/useWrite';
import {BODY_REGIONS, getBodyRegionIcon} from '../bodyRegions';
import {BillingCodeSection} from './BillingCodeSection';
import {toCatalogItemPayload, toDeviceValues} from './catalogFormValues';
import {createDeviceSchema} from './catalogSchemas';
import {MeasurementSection} from './MeasurementSection';
import {OptionSection} from './OptionSection';

const CATEGORIES = ['orthosis', 'prosthesis'];
const MAX_NAME_LENGTH = fieldLimits.CatalogItemInput.name.maxLength;

/** Edits `item`, or creates a device that is blank or a copy of sourceItem. */
export function CatalogItemForm({item, sourceItem, catalogItems}) {
  const {t} = useTranslation('catalog');
  const navigation = useNavigation();
  const write = useWrite();
  const {confirm} = useDialogs();
  const {showError, showSnackbar} = useSnackbar();
  const scrollRef = useRef(null);
  const isArchived = Boolean(item?.archivedAt);
  const takenNames = catalogItems.filter((other) => other.id !== item?.id && !other.archivedAt).map(({name}) => name);
  const copy = sourceItem && {
    ...sourceItem,
    name: t('form.copyName', {name: sourceItem.name}).slice(0, MAX_NAME_LENGTH),
  };

  const form = useForm({
    defaultValues: toDeviceValues(item ?? copy),
    resolver: zodResolver(createDeviceSchema(takenNames)),
  });
  const {control, formState} = form;
  const draft = useFormDraft({
    key: `catalogItem:${item?.id ?? `new:${sourceItem?.id ?? 'blank'}`}`,
    form,
    record: item,
    toValues: toDeviceValues,
  });
  const {allowLeave} = useDiscardGuard(formState.isDirty, {onDiscard: draft.discard});

  async function writeDevice(device, shouldBeArchived, successMessage) {
    try {
      if (!item || formState.isDirty || shouldBeArchived !== isArchived) {
        const payload = toCatalogItemPayload(device, shouldBeArchived);
        draft.markSaved(await write((batch) => batch.save('catalogItem', {base: draft.getBase(), payload})));
        showSnackbar(successMessage);
      }
      allowLeave();
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  function saveDevice(shouldBeArchived, messageKey) {
    return form.handleSubmit(
      (device) => writeDevice(device, shouldBeArchived, t(messageKey, {name: device.name})),
      () => scrollRef.current.scrollTo({y: 0}),
    )();
  }

  async function archiveDevice() {
    const dialog = {
      title: t('archive.title', {name: item.name}),
      message: t('archive.message'),
      confirmLabel: t('archive.action'),
      isDestructive: true,
    };
    if (await confirm(dialog)) {
      await saveDevice(true, 'archive.done');
    }
  }

  const menuItems = [
    item && {
      label: t('form.duplicate'),
      icon: 'content-copy',
      onPress: () => navigation.replace('CatalogItemForm', {sourceItemId: item.id}),
    },
    item &&
      !isArchived && {label: t('archive.action'), icon: 'archive-outline', isDestructive: true, onPress: archiveDevice},
  ];
  const categoryOptions = CATEGORIES.map((value) => ({value, label: t(`categories.${value}`)}));
  const regionOptions = BODY_REGIONS.map((value) => ({
    value,
    label: t(`bodyRegions.${value}`),
    icon: getBodyRegionIcon(value),
  }));

  return (
    <Screen
      title={t(item ? 'form.editTitle' : 'form.newTitle')}
      leading="close"
      actions={<OverflowMenu items={menuItems} />}
      footer={
        <Button
          label={t('form.save')}
          isLoading={formState.isSubmitting}
          onPress={() => saveDevice(isArchived, 'form.saved')}
        />
      }>
      <ScrollBody ref={scrollRef}>
        {isArchived && (
          <Banner
            tone="neutral"
            icon="archive-outline"
            message={t('archive.banner')}
            actionLabel={t('archive.restore')}
            onAction={() => saveDevice(false, 'archive.restored')}
          />
        )}
        <FormTextField
          control={control}
          name="name"
          next="leadTimeDays"
          label={t('form.deviceName')}
          maxLength={MAX_NAME_LENGTH}
        />
        <FormField
          control={control}
          name="category"
          render={(field) => <Pills label={t('form.category')} options={categoryOptions} {...field} />}
        />
        <FormField
          control={control}
          name="bodyRegion"
          render={(field) => (
            <SelectField
              label={t('form.bodyRegion')}
              placeholder={t('form.chooseBodyRegion')}
              hint={t('form.bodyRegionHint')}
              options={regionOptions}
              {...field}
            />
          )}
        />
        <FormTextField
          control={control}
          name="leadTimeDays"
          label={t('form.leadTime')}
          hint={t('form.leadTimeHint')}
          suffix={t('form.businessDays')}
          inputMode="numeric"
          maxLength={3}
        />
        <MeasurementSection control={control} catalogItems={catalogItems} />
        <OptionSection control={control} />
        <BillingCodeSection control={control} />
      </ScrollBody>
    </Screen>
  );
}
