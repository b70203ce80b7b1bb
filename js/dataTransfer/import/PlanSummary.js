import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, RadioList, Row, Section, Text} from '../../components';
import {createStyles, useTheme} from '../../theme/theme';
import {formatDate} from '../../utilities/dates';

function CountTile({count, label, tone}) {
  const styles = useStyles();
  const {foreground, background} = useTheme().tones[count > 0 ? tone : 'neutral'];
  return (
    <View accessible aria-label={`${count} ${label}`} style={[styles.tile, {backgroundColor: background}]}>
      <Text variant="heading" color={foreground} maxFontSizeMultiplier={1.3}>
        {count.toLocaleString()}
      </Text>
      <Text variant="caption" weight="medium" color={foreground} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

export function PlanCounts({plan}) {
  const {t} = useTranslation('dataTransfer');
  const styles = useStyles();
  return (
    <>
      <Row style={styles.tiles}>
        <CountTile tone="success" count={plan.newRows.length} label={t('import.counts.new')} />
        <CountTile
          tone="warning"
          count={plan.duplicateRows.length}
          label={t('import.counts.duplicate', {count: plan.duplicateRows.length})}
        />
        <CountTile tone="error" count={plan.invalidRows.length} label={t('import.counts.invalid')} />
      </Row>
      {plan.twoDigitYearCount > 0 && (
        <Banner tone="warning" message={t('import.twoDigitYears', {count: plan.twoDigitYearCount})} />
      )}
    </>
  );
}

export function DateOrderQuestion({question, value, onChange}) {
  const {t} = useTranslation('dataTransfer');
  const title = t('import.dateQuestion', {cell: question.cell});
  const options = ['monthFirst', 'dayFirst'].map((order) => ({
    value: order,
    label: formatDate(question[order]),
    description: t(`import.${order}`),
  }));
  return (
    <Section title={title}>
      <RadioList aria-label={title} options={options} value={value} onChange={onChange} />
    </Section>
  );
}

const useStyles = createStyles(({radii}) => ({
  tiles: {alignItems: 'stretch'},
  tile: {flex: 1, padding: 12, borderRadius: radii.card},
}));
