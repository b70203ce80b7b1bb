import {StyleSheet, View} from 'react-native';

import {Text} from '../../components';
import {getMarkerLetter} from './diagramScene';
import {useDiagramPalette} from './useDiagramPalette';

/** The lettered circle that ties a row to its marker in the drawing. */
export function MarkerBadge({index, state = 'idle'}) {
  const {background, foreground} = useDiagramPalette().markers[state];
  return (
    <View aria-hidden style={[styles.badge, {backgroundColor: background}]}>
      <Text variant="chip" weight="bold" maxFontSizeMultiplier={1.2} style={{color: foreground}}>
        {getMarkerLetter(index)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {width: 24, height: 24, borderRadius: 12, alignItems: 'center', justifyContent: 'center'},
});
