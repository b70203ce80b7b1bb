import {useTranslation} from 'react-i18next';
import {CardList, ListRow, Section, Text} from '../../components';
import {formatDate} from '../../utilities/dates';
import {formatSkipReason} from './importText';

const MAX_SKIPPED_ROW_COUNT = 20;
const MAX_NEW_ROW_COUNT = 3;

function PlanRow({row}) {
  const {t} = useTranslation('dataTransfer');
  const {payload} = row;
  const description = payload
    ? [formatDate(payload.dob), payload.mrn && t('patients:mrnValue', {mrn: payload.mrn})].filter(Boolean).join(' · ')
    : formatSkipReason(row, t);
  return (
    <ListRow
      accessible
      title={row.name || t('import.unnamedPatient')}
      trailing={
        <Text variant="caption" color="secondaryText">
          {t('import.rowNumber', {rowNumber: row.rowNumber})}
        </Text>
      }>
      <Text variant="caption" color={row.problems ? 'error' : 'secondaryText'}>
        {description}
      </Text>
    </ListRow>
  );
}

function RowSection({rows, maxRowCount, ...sectionProps}) {
  const {t} = useTranslation('dataTransfer');
  const hiddenCount = rows.length - maxRowCount;
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section footnote={hiddenCount > 0 && t('import.moreRows', {count: hiddenCount})} {...sectionProps}>
      <CardList>
        {rows.slice(0, maxRowCount).map((row) => (
          <PlanRow key={row.rowNumber} row={row} />
        ))}
      </CardList>
    </Section>
  );
}

/** Shows the first rows of each outcome. onShareSkippedRows shares all the invalid and duplicate rows. */
export function PlanRows({plan, onShareSkippedRows}) {
  const {t} = useTranslation('dataTransfer');
  const skippedProps = {
    maxRowCount: MAX_SKIPPED_ROW_COUNT,
    actionLabel: t('import.shareList'),
    onAction: onShareSkippedRows,
  };
  return (
    <>
      <RowSection title={t('import.sections.new')} rows={plan.newRows} maxRowCount={MAX_NEW_ROW_COUNT} />
      <RowSection title={t('import.sections.invalid')} rows={plan.invalidRows} {...skippedProps} />
      <RowSection title={t('import.sections.duplicate')} rows={plan.duplicateRows} {...skippedProps} />
    </>
  );
}
