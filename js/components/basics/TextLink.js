import {StyleSheet} from 'react-native';
import {MINIMUM_TOUCH_SIZE} from '../../theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A small action beside a label. Its touch target extends past its line without adding height. */
export function TextLink({label, onPress, ...touchableProps}) {
  return (
    <Touchable onPress={onPress} style={styles.link} {...touchableProps}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {minWidth: MINIMUM_TOUCH_SIZE, alignItems: 'flex-end', paddingVertical: 13, marginVertical: -13},
});
