import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import fieldLimits from '../../api/generated/fieldLimits.json';
import {FormField, FormTextField, Pills} from '../../components';
import {toOptionDefinition, toOptionValues} from './catalogFormValues';
import {CHOICE_TYPES, createOptionSchema} from './catalogSchemas';
import {ChoiceFields} from './ChoiceFields';
import {EntrySheet} from './EntrySheet';
import {FieldColumns, FormSwitchCard} from './SheetFields';

const OPTION_TYPES = ['choice', 'color', 'number', 'toggle', 'text'];
const MAX_TEXT_VALUE_LENGTH = 500;
const limits = fieldLimits.OptionDefinition;

function NumberFields({control}) {
  const {t} = useTranslation('catalog');
  // Angles can be negative, and the decimal keypad of iOS has no minus key.
  const numberProps = {control, keyboardType: 'numbers-and-punctuation', isOptional: true};
  return (
    <>
      <FieldColumns>
        <FormTextField name="min" next="max" label={t('option.min')} {...numberProps} />
        <FormTextField name="max" next="defaultNumber" label={t('option.max')} {...numberProps} />
      </FieldColumns>
      <FieldColumns>
        <FormTextField name="defaultNumber" next="unit" label={t('option.default')} {...numberProps} />
        <FormTextField
          control={control}
          name="unit"
          label={t('option.unit')}
          placeholder={t('option.unitExample')}
          isOptional
          autoCapitalize="none"
          maxLength={limits.unit.maxLength}
        />
      </FieldColumns>
    </>
  );
}

/** Edits one option. The type of an existing option is fixed, because draft orders hold values of that type. */
export function OptionSheet({entry, otherEntries, hasSides, onSave, onRemove, onClose}) {
  const {t} = useTranslation('catalog');
  const form = useForm({
    defaultValues: toOptionValues(entry),
    resolver: zodResolver(createOptionSchema(otherEntries.map(({label}) => label))),
  });
  const {control} = form;
  const type = useWatch({control, name: 'type'});
  const isNew = !onRemove;
  const typeOptions = OPTION_TYPES.map((value) => ({value, label: t(`optionTypes.${value}`)}));

  return (
    <EntrySheet
      title={t('option.title')}
      form={form}
      onSave={(values) => onSave(toOptionDefinition(values))}
      onRemove={onRemove}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="label"
        label={t('form.name')}
        placeholder={t('option.nameExample')}
        maxLength={limits.label.maxLength}
      />
      {isNew && (
        <FormField
          control={control}
          name="type"
          render={(field) => <Pills label={t('option.type')} options={typeOptions} {...field} />}
        />
      )}
      {CHOICE_TYPES.includes(type) && <ChoiceFields control={control} hasColors={type === 'color'} />}
      {type === 'number' && <NumberFields control={control} />}
      {type === 'toggle' && <FormSwitchCard control={control} name="isOnByDefault" title={t('option.isOnByDefault')} />}
      {type === 'text' && (
        <FormTextField
          control={control}
          name="defaultText"
          label={t('option.default')}
          isOptional
          maxLength={MAX_TEXT_VALUE_LENGTH}
        />
      )}
      {hasSides && (
        <FormSwitchCard
          control={control}
          name="isPerSide"
          title={t('option.isPerSide')}
          subtitle={t('option.isPerSideHint')}
        />
      )}
    </EntrySheet>
  );
}
