import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import fieldLimits from '../../api/generated/fieldLimits.json';
import {Chip, FormTextField} from '../../components';
import {createBillingCodeSchema} from './catalogSchemas';
import {EntryList} from './EntryList';
import {EntrySheet} from './EntrySheet';
import {FormSwitchCard} from './SheetFields';
import {useListEditor} from './useListEditor';

const limits = fieldLimits.CatalogBillingCode;

function BillingCodeSheet({entry, otherEntries, ...sheetProps}) {
  const {t} = useTranslation('catalog');
  const form = useForm({
    defaultValues: entry,
    resolver: zodResolver(createBillingCodeSchema(otherEntries.map(({code}) => code))),
  });
  const {control} = form;

  return (
    <EntrySheet title={t('billing.title')} form={form} {...sheetProps}>
      <FormTextField
        control={control}
        name="code"
        next="description"
        label={t('billing.code')}
        placeholder={t('billing.codeExample')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={limits.code.maxLength}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('billing.description')}
        maxLength={limits.description.maxLength}
      />
      <FormSwitchCard
        control={control}
        name="isDefault"
        title={t('billing.isDefault')}
        subtitle={t('billing.isDefaultHint')}
      />
    </EntrySheet>
  );
}

export function BillingCodeSection({control}) {
  const {t} = useTranslation('catalog');
  const {entries, editEntry, editNewEntry, editor} = useListEditor(control, 'billingCodes');

  function describeCode({code, description, isDefault}) {
    return {
      title: code,
      subtitle: description,
      hasChevron: true,
      trailing: isDefault && <Chip label={t('billing.defaultMark')} tone="primary" />,
    };
  }

  return (
    <>
      <EntryList
        title={t('billing.listTitle')}
        footnote={t('billing.footnote')}
        entries={entries}
        describeEntry={describeCode}
        onEdit={editEntry}
        addLabel={t('billing.add')}
        canAdd={entries.length < fieldLimits.CatalogItemInput.billingCodes.maxItems}
        onAdd={() => editNewEntry({code: '', description: '', isDefault: entries.length === 0})}
      />
      {editor && <BillingCodeSheet {...editor} />}
    </>
  );
}
