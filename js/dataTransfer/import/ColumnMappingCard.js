import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList, Chip, ListRow, SelectSheet, Text} from '../../components';
import {assignColumn, getColumnField, IMPORT_FIELDS} from './columnMapping';

const SAMPLE_SEARCH_ROW_COUNT = 50;

function findSampleValue(rows, columnIndex) {
  return rows.slice(0, SAMPLE_SEARCH_ROW_COUNT).find(({cells}) => cells[columnIndex])?.cells[columnIndex];
}

/** Lists the file's columns with a sample value and the patient field that each fills. */
export function ColumnMappingCard({table, mapping, onChange}) {
  const {t} = useTranslation('dataTransfer');
  const [selectedIndex, setSelectedIndex] = useState(null);
  const getColumnName = (index) => table.headers[index] || t('import.unnamedColumn', {columnNumber: index + 1});
  const fieldOptions = [
    {value: null, label: t('import.skipColumn')},
    ...IMPORT_FIELDS.map((field) => ({value: field, label: t(`fields.${field}`)})),
  ];

  return (
    <>
      <CardList>
        {table.headers.map((header, index) => {
          const field = getColumnField(mapping, index);
          return (
            <ListRow
              key={index}
              hasChevron
              title={getColumnName(index)}
              trailing={
                field ? (
                  <Chip tone="primary" label={t(`fields.${field}`)} />
                ) : (
                  <Chip label={t('import.skippedColumn')} />
                )
              }
              onPress={() => setSelectedIndex(index)}>
              <Text variant="caption" color="secondaryText" numberOfLines={1}>
                {findSampleValue(table.rows, index) ?? t('import.emptyColumn')}
              </Text>
            </ListRow>
          );
        })}
      </CardList>
      {selectedIndex !== null && (
        <SelectSheet
          isVisible
          onClose={() => setSelectedIndex(null)}
          title={t('import.chooseField', {columnName: getColumnName(selectedIndex)})}
          options={fieldOptions}
          value={getColumnField(mapping, selectedIndex)}
          onSelect={(field) => onChange(assignColumn(mapping, selectedIndex, field))}
        />
      )}
    </>
  );
}
