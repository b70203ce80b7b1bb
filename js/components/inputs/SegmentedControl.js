import {View} from 'react-native';
import {createStyles} from '../../theme/theme';
import {MINIMUM_TOUCH_SIZE} from '../../theme/tokens';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

export function SegmentedControl({options, value, onChange, isCompact = false, style, 'aria-label': ariaLabel}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={ariaLabel} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, !isCompact && styles.stretched]}>
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'text' : 'secondaryText'}
                align="center"
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, isDark}) => ({
  track: {flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.fill},
  touchTarget: {minHeight: MINIMUM_TOUCH_SIZE, minWidth: 52, padding: 3},
  stretched: {flex: 1},
  segment: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10, borderRadius: radii.field - 3},
  selectedSegment: {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
  label: {fontSize: 14},
}));
