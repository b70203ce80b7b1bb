import {zodResolver} from '@hookform/resolvers/zod';
import differenceBy from 'lodash/differenceBy';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import fieldLimits from '../../api/generated/fieldLimits.json';
import {Button, FormField, FormTextField, Pills, SelectSheet} from '../../components';
import {useCreateId} from '../../sync/useWrite';
import {listKnownMeasurements} from './catalogFormValues';
import {createMeasurementSchema} from './catalogSchemas';
import {EntryList} from './EntryList';
import {EntrySheet} from './EntrySheet';
import {FieldColumns, FormSwitchCard} from './SheetFields';
import {useListEditor} from './useListEditor';

const KINDS = ['circumference', 'length', 'width', 'depth'];
const limits = fieldLimits.MeasurementDefinition;

function MeasurementSheet({entry, otherEntries, ...sheetProps}) {
  const {t} = useTranslation('catalog');
  const form = useForm({
    defaultValues: {...entry, minMm: String(entry.minMm), maxMm: String(entry.maxMm)},
    resolver: zodResolver(createMeasurementSchema(otherEntries.map(({label}) => label))),
  });
  const {control} = form;
  const kindOptions = KINDS.map((kind) => ({value: kind, label: t(`kinds.${kind}`)}));

  return (
    <EntrySheet title={t('measurement.title')} form={form} {...sheetProps}>
      <FormTextField
        control={control}
        name="label"
        next="hint"
        label={t('form.name')}
        maxLength={limits.label.maxLength}
      />
      <FormTextField
        control={control}
        name="hint"
        next="minMm"
        label={t('measurement.hint')}
        isOptional
        maxLength={limits.hint.maxLength}
      />
      <FormField
        control={control}
        name="kind"
        render={(field) => <Pills label={t('measurement.kind')} options={kindOptions} {...field} />}
      />
      <FieldColumns>
        <FormTextField
          control={control}
          name="minMm"
          next="maxMm"
          label={t('measurement.min')}
          suffix="mm"
          inputMode="decimal"
        />
        <FormTextField control={control} name="maxMm" label={t('measurement.max')} suffix="mm" inputMode="decimal" />
      </FieldColumns>
      <FormSwitchCard
        control={control}
        name="isRequired"
        title={t('measurement.isRequired')}
        subtitle={t('measurement.isRequiredHint')}
      />
    </EntrySheet>
  );
}

/** The required and the optional measurements of the device form. */
export function MeasurementSection({control, catalogItems}) {
  const {t} = useTranslation('catalog');
  const createId = useCreateId();
  const {entries, appendEntry, editEntry, editNewEntry, editor} = useListEditor(control, 'measurements');
  const bodyRegion = useWatch({control, name: 'bodyRegion'});
  const [addition, setAddition] = useState(null);
  const unusedDefinitions = differenceBy(
    differenceBy(listKnownMeasurements(catalogItems, bodyRegion), entries, 'key'),
    entries,
    'label',
  );

  function createMeasurement(isRequired) {
    setAddition(null);
    editNewEntry({key: createId(), label: '', hint: '', kind: KINDS[0], minMm: '', maxMm: '', isRequired});
  }

  function renderList(listName, isRequired) {
    return (
      <EntryList
        title={t(`measurement.${listName}.title`)}
        footnote={t(`measurement.${listName}.footnote`)}
        entries={entries.filter((entry) => entry.isRequired === isRequired)}
        describeEntry={({label, kind, minMm, maxMm}) => ({
          title: label,
          subtitle: t('measurement.summary', {kind: t(`kinds.${kind}`), minMm, maxMm}),
        })}
        onEdit={editEntry}
        addLabel={t(`measurement.${listName}.add`)}
        canAdd={entries.length < fieldLimits.CatalogItemInput.measurementTemplate.maxItems}
        onAdd={() => (unusedDefinitions.length > 0 ? setAddition({isRequired}) : createMeasurement(isRequired))}
      />
    );
  }

  return (
    <>
      {renderList('required', true)}
      {renderList('optional', false)}
      {addition && (
        <SelectSheet
          isVisible
          title={t('measurement.choose')}
          options={unusedDefinitions.map(({key, label, hint}) => ({value: key, label, description: hint}))}
          onSelect={(key) =>
            appendEntry({...unusedDefinitions.find((definition) => definition.key === key), ...addition})
          }
          onClose={() => setAddition(null)}
          footer={
            <Button
              label={t('measurement.create')}
              icon="plus"
              variant="secondary"
              onPress={() => createMeasurement(addition.isRequired)}
            />
          }
        />
      )}
      {editor && <MeasurementSheet {...editor} />}
    </>
  );
}
