import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Card, Chip} from '../../components';
import {MeasurementDiagram} from '../diagrams/MeasurementDiagram';

// In a narrower window the limb's name would cover part of the drawing.
const MIN_OVERLAY_WIDTH = 375;

/** A body drawing in a card that names the limb. Takes MeasurementDiagram's props. */
export function DiagramCard({height = 176, ...diagramProps}) {
  const {t} = useTranslation('evaluations');
  const {bodyRegion, side} = diagramProps;
  const {width, fontScale} = useWindowDimensions();
  const isNameOverlaid = width / fontScale >= MIN_OVERLAY_WIDTH;
  return (
    <Card style={styles.card}>
      <View style={[styles.limbName, isNameOverlaid && styles.overlay, side === 'left' && styles.mirrored]}>
        <Chip label={t(`limbs.${bodyRegion}`, {side: t(`common:side.${side}`)})} tone="primary" />
      </View>
      <MeasurementDiagram height={height} {...diagramProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 12, paddingBottom: 8},
  limbName: {flexDirection: 'row', paddingHorizontal: 8, marginTop: -4},
  overlay: {position: 'absolute', top: 12, left: 0, right: 0},
  mirrored: {justifyContent: 'flex-end'},
});
