import range from 'lodash/range';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '../../theme/theme';

export function StepIndicator({stepCount, stepIndex}) {
  const {t} = useTranslation('common');
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stepProgress', {stepNumber: stepIndex + 1, stepCount})}
      style={styles.row}>
      {range(stepCount).map((index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: 4},
  segment: {flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.border},
  reachedSegment: {backgroundColor: colors.primary},
}));
