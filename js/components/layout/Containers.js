import {StyleSheet, View} from 'react-native';
import {CONTENT_MAX_WIDTH, SCREEN_MARGIN} from '../../theme/tokens';

export const layoutStyles = StyleSheet.create({
  content: {width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', paddingHorizontal: SCREEN_MARGIN},
  fill: {flex: 1},
  grow: {flexGrow: 1},
});

export function Stack({gap = 12, style, ...viewProps}) {
  return <View style={[{gap}, style]} {...viewProps} />;
}

export function Row({gap = 8, style, ...viewProps}) {
  return <View style={[styles.row, {gap}, style]} {...viewProps} />;
}

/** Gives fixed content above a screen's body the same margins and maximum width as the body. */
export function Inset({style, ...stackProps}) {
  return <Stack style={[layoutStyles.content, styles.inset, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  inset: {paddingBottom: 12},
});
