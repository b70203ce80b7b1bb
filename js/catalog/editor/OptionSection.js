import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import fieldLimits from '../../api/generated/fieldLimits.json';
import {useCreateId} from '../../sync/useWrite';
import {hasSides} from '../bodyRegions';
import {formatOptionValue} from '../deviceOptions';
import {createBlankChoice} from './ChoiceFields';
import {EntryList} from './EntryList';
import {OptionSheet} from './OptionSheet';
import {useListEditor} from './useListEditor';

const BLANK_OPTION = {label: '', type: 'choice', isPerSide: false, defaultValue: null, min: null, max: null, unit: ''};

export function OptionSection({control}) {
  const {t} = useTranslation('catalog');
  const createId = useCreateId();
  const {entries, editEntry, editNewEntry, editor} = useListEditor(control, 'options');
  const bodyRegion = useWatch({control, name: 'bodyRegion'});

  function describeOption(option) {
    const defaultText = formatOptionValue(option, option.defaultValue);
    const details = [
      option.choices.length > 0
        ? t('option.choiceCount', {count: option.choices.length})
        : t(`optionTypes.${option.type}`),
      defaultText && t('option.defaultSummary', {value: defaultText}),
      option.isPerSide && t('option.perSide'),
    ];
    return {title: option.label, subtitle: details.filter(Boolean).join(' · ')};
  }

  return (
    <>
      <EntryList
        title={t('option.listTitle')}
        footnote={t('option.footnote')}
        entries={entries}
        describeEntry={describeOption}
        onEdit={editEntry}
        addLabel={t('option.add')}
        canAdd={entries.length < fieldLimits.CatalogItemInput.options.maxItems}
        onAdd={() =>
          editNewEntry({...BLANK_OPTION, key: createId(), choices: [createId(), createId()].map(createBlankChoice)})
        }
      />
      {editor && <OptionSheet hasSides={hasSides(bodyRegion)} {...editor} />}
    </>
  );
}
