import xor from 'lodash/xor';
import {ScrollView, View} from 'react-native';
import {createStyles} from '../../theme/theme';
import {CONTENT_MAX_WIDTH, SCREEN_MARGIN} from '../../theme/tokens';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {FieldFrame} from './FieldFrame';

function Pill({option, role, isSelected, onPress}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {option.icon && <Icon name={option.icon} size={18} color={color} />}
        <Text weight="medium" color={color} style={styles.label}>
          {option.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A choice among a few options. With isMultiple, value is an array. With isScrollable, it is one full-width line. */
export function Pills({
  options,
  value,
  onChange,
  isMultiple = false,
  isScrollable = false,
  'aria-label': ariaLabel,
  ...frameProps
}) {
  const styles = useStyles();
  const groupProps = {role: isMultiple ? 'group' : 'radiogroup', 'aria-label': ariaLabel ?? frameProps.label};
  const pills = options.map((option) => (
    <Pill
      key={String(option.value)}
      option={option}
      role={isMultiple ? 'checkbox' : 'radio'}
      isSelected={isMultiple ? value.includes(option.value) : option.value === value}
      onPress={() => onChange(isMultiple ? xor(value, [option.value]) : option.value)}
    />
  ));

  if (isScrollable) {
    return (
      <View style={styles.scroller} {...groupProps}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.line}>
          {pills}
        </ScrollView>
      </View>
    );
  }
  return (
    <FieldFrame {...frameProps}>
      <View style={styles.group} {...groupProps}>
        {pills}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({colors}) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2, marginVertical: -3},
  scroller: {width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', marginTop: -3, paddingBottom: 8},
  line: {gap: 8, paddingHorizontal: SCREEN_MARGIN},
  touchTarget: {paddingVertical: 3, maxWidth: '100%'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    minWidth: 48,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: 19,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: {backgroundColor: colors.primary, borderColor: colors.primary},
  label: {fontSize: 14, flexShrink: 1},
}));
