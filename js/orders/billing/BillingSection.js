import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList, ListRow, Section, SelectSheet} from '../../components';
import {BillingLineSheet} from './BillingLineSheet';
import {createBillingLines, formatBillingCode} from './billingLines';

const OTHER_CODE = 'other';
const EMPTY_LINE = {code: '', description: '', quantity: 1};

/**
 * Edits a list of billing lines. An added code gets one line for each of `sides`.
 * @param {{code: string, description: string}[]} props.suggestions The catalog item's codes.
 */
export function BillingSection({lines, onChange, suggestions, sides}) {
  const {t} = useTranslation('orders');
  const [openSheet, setOpenSheet] = useState(null);
  const [editedIndex, setEditedIndex] = useState(null);
  const unusedSuggestions = suggestions.filter(({code}) => !lines.some((line) => line.code === code));

  function changeLines(nextLines) {
    setOpenSheet(null);
    setEditedIndex(null);
    onChange(nextLines);
  }

  const addCode = (billingCode) => changeLines([...lines, ...createBillingLines(billingCode, sides)]);

  function selectCode(code) {
    if (code === OTHER_CODE) {
      setOpenSheet('newLine');
    } else {
      addCode(suggestions.find((suggestion) => suggestion.code === code));
    }
  }

  return (
    <Section
      title={t('billing.title')}
      actionLabel={t('billing.add')}
      onAction={() => setOpenSheet('suggestions')}
      footnote={lines.length > 0 ? t('billing.footnote') : t('billing.empty')}>
      {lines.length > 0 && (
        <CardList>
          {lines.map((line, index) => (
            <ListRow
              key={index}
              title={formatBillingCode(line)}
              subtitle={line.description}
              value={`× ${line.quantity}`}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </CardList>
      )}
      <SelectSheet
        isVisible={openSheet === 'suggestions'}
        onClose={() => setOpenSheet((sheet) => (sheet === 'suggestions' ? null : sheet))}
        title={t('billing.add')}
        options={[
          ...unusedSuggestions.map(({code, description}) => ({value: code, label: code, description})),
          {value: OTHER_CODE, label: t('billing.otherCode')},
        ]}
        onSelect={selectCode}
      />
      {openSheet === 'newLine' && (
        <BillingLineSheet line={EMPTY_LINE} onSave={addCode} onClose={() => setOpenSheet(null)} />
      )}
      {editedIndex !== null && (
        <BillingLineSheet
          line={lines[editedIndex]}
          onSave={(fields) =>
            changeLines(lines.map((line, index) => (index === editedIndex ? {...line, ...fields} : line)))
          }
          onRemove={() => changeLines(lines.filter((_, index) => index !== editedIndex))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
