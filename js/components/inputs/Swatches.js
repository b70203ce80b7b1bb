import {View} from 'react-native';
import {createStyles} from '../../theme/theme';
import {MINIMUM_TOUCH_SIZE} from '../../theme/tokens';
import {Touchable} from '../basics/Touchable';
import {FieldFrame} from './FieldFrame';

/** A choice of color. The label names the selected option, so the choice does not depend on color vision. */
export function Swatches({options, value, onChange, label, error}) {
  const styles = useStyles();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <FieldFrame label={selectedOption ? `${label} · ${selectedOption.label}` : label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option === selectedOption}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}>
            <View style={[styles.ring, option === selectedOption && styles.selectedRing]}>
              <View style={[styles.swatch, {backgroundColor: option.color}]} />
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({colors}) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2},
  touchTarget: {width: MINIMUM_TOUCH_SIZE, height: MINIMUM_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
  ring: {padding: 2, borderRadius: 20, borderWidth: 2, borderColor: 'transparent'},
  selectedRing: {borderColor: colors.primary},
  swatch: {width: 32, height: 32, borderRadius: 16, borderWidth: 1, borderColor: 'rgba(128, 128, 128, 0.35)'},
}));
