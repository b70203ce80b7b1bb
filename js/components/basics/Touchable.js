import {Pressable, StyleSheet} from 'react-native';

/** A Pressable that has a role and shows its pressed state. */
export function Touchable({role = 'button', style, pressedStyle = styles.pressed, ...pressableProps}) {
  return <Pressable role={role} style={({pressed}) => [style, pressed && pressedStyle]} {...pressableProps} />;
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
