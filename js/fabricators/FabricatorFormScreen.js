import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  FormField,
  FormTextField,
  OverflowMenu,
  QueryState,
  RadioList,
  Screen,
  ScrollBody,
  useDialogs,
  useDiscardGuard,
  useSnackbar,
} from '../components';
import {useRecord} from '../storage/queryHooks';
import {useFormDraft} from '../sync/useFormDraft';
import {useWrite} from '../sync/useWrite';
import {
  EMPTY_FABRICATOR_VALUES,
  fabricatorLimits,
  fabricatorSchema,
  ICONS_BY_FABRICATOR_KIND,
  toFabricatorValues,
} from './fabricatorSchema';

function FabricatorFields({control}) {
  const {t} = useTranslation('fabricators');
  const kindOptions = Object.entries(ICONS_BY_FABRICATOR_KIND).map(([kind, icon]) => ({
    value: kind,
    icon,
    label: t(`kind.${kind}`),
    description: t(`kindDescription.${kind}`),
  }));
  return (
    <>
      <FormField
        control={control}
        name="kind"
        render={(field) => <RadioList aria-label={t('fields.kind')} options={kindOptions} {...field} />}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        hint={t('fields.nameHint')}
        autoCapitalize="words"
        maxLength={fabricatorLimits.name.maxLength}
        next="phone"
      />
      <FormTextField
        isOptional
        control={control}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
        maxLength={fabricatorLimits.phone.maxLength}
        next="email"
      />
      <FormTextField
        isOptional
        control={control}
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={fabricatorLimits.email.maxLength}
      />
    </>
  );
}

function FabricatorForm({fabricator, navigation}) {
  const {t} = useTranslation('fabricators');
  const write = useWrite();
  const {confirm} = useDialogs();
  const {showError} = useSnackbar();
  const form = useForm({
    resolver: zodResolver(fabricatorSchema),
    defaultValues: fabricator ? toFabricatorValues(fabricator) : EMPTY_FABRICATOR_VALUES,
  });
  const draft = useFormDraft({
    key: `fabricator:${fabricator?.id ?? 'new'}`,
    form,
    record: fabricator,
    toValues: toFabricatorValues,
  });
  const {isDirty, isSubmitting} = form.formState;
  const {allowLeave} = useDiscardGuard(isDirty, {onDiscard: draft.discard});
  const isArchived = Boolean(fabricator?.archivedAt);

  function saveFabricator(shouldArchive) {
    async function writeValues(values) {
      const payload = {...values, isArchived: shouldArchive};
      draft.markSaved(await write((batch) => batch.save('fabricator', {base: draft.getBase(), payload})));
      allowLeave();
      navigation.goBack();
    }
    return form.handleSubmit(writeValues)().catch(showError);
  }

  async function handleArchive() {
    if (
      await confirm({
        title: t('archiveTitle', {name: fabricator.name}),
        message: t('archiveMessage'),
        confirmLabel: t('archive'),
        isDestructive: true,
      })
    ) {
      await saveFabricator(true);
    }
  }

  return (
    <Screen
      title={t(fabricator ? 'editTitle' : 'newTitle')}
      leading="close"
      actions={
        <OverflowMenu
          items={[
            fabricator &&
              !isArchived && {
                label: t('archive'),
                icon: 'archive-outline',
                isDestructive: true,
                onPress: handleArchive,
              },
          ]}
        />
      }
      footer={<Button label={t('save')} isLoading={isSubmitting} onPress={() => saveFabricator(isArchived)} />}>
      <ScrollBody gap={16}>
        {isArchived && (
          <Banner
            tone="neutral"
            icon="archive-outline"
            message={t('archivedMessage')}
            actionLabel={t('restore')}
            onAction={() => saveFabricator(false)}
          />
        )}
        <FabricatorFields control={form.control} />
      </ScrollBody>
    </Screen>
  );
}

export function FabricatorFormScreen({navigation, route}) {
  const {t} = useTranslation('fabricators');
  const fabricatorId = route.params?.fabricatorId;
  const query = useRecord('fabricator', fabricatorId);
  if (fabricatorId && !query.data) {
    return (
      <Screen title={t('editTitle')} leading="close">
        <QueryState query={query} />
      </Screen>
    );
  }
  return <FabricatorForm fabricator={query.data ?? null} navigation={navigation} />;
}
