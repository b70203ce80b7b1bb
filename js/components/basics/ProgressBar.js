import clamp from 'lodash/clamp';
import {View} from 'react-native';
import {createStyles, useTheme} from '../../theme/theme';

/** value is the completed fraction, from 0 to 1. */
export function ProgressBar({value, label, tone = 'primary'}) {
  const styles = useStyles();
  const {foreground} = useTheme().tones[tone];
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: foreground}]} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {alignSelf: 'stretch', height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border},
  bar: {height: '100%', borderRadius: 3},
}));
