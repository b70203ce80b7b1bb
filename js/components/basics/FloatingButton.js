import {StyleSheet} from 'react-native';
import {Button} from './Button';

export function FloatingButton({icon = 'plus', ...buttonProps}) {
  return <Button icon={icon} style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {borderRadius: 18, boxShadow: '0 6px 16px rgba(4, 41, 42, 0.3)'},
});
