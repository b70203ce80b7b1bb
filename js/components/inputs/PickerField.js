import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Icon} from '../basics/Icon';
import {IconButton} from '../basics/IconButton';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {FieldFrame} from './FieldFrame';
import {useFieldStyles} from './fieldStyles';

/** A button in the shape of a field, for a value that is chosen in a sheet or a system picker. */
export function PickerField({text, placeholder, icon = 'chevron-down', onPress, onClear, ...frameProps}) {
  const {t} = useTranslation('common');
  const fieldStyles = useFieldStyles();
  const {label, error} = frameProps;
  const isClearable = Boolean(text && onClear);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={[fieldStyles.box, error && fieldStyles.invalidBox]}>
        <Touchable aria-label={label} aria-valuetext={text || undefined} onPress={handlePress} style={styles.button}>
          <Text variant="rowTitle" weight="regular" color={text ? 'text' : 'secondaryText'} style={styles.text}>
            {text || (placeholder ?? t('fields.choose'))}
          </Text>
          {!isClearable && <Icon name={icon} size={22} color="secondaryText" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            label={t('fields.clearField', {label})}
            color="secondaryText"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 14,
    paddingRight: 12,
    paddingVertical: 8,
  },
  text: {flex: 1},
});
