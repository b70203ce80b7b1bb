import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card, Chip} from '../../components';
import {MeasurementDiagram} from '../diagrams/MeasurementDiagram';

/** A body drawing in a card that names the limb. Takes MeasurementDiagram's props. */
export function DiagramCard({height = 176, ...diagramProps}) {
  const {t} = useTranslation('evaluations');
  const {bodyRegion, side} = diagramProps;
  return (
    <Card style={styles.card}>
      <MeasurementDiagram height={height} {...diagramProps} />
      <View style={styles.limbName}>
        <Chip label={t(`limbs.${bodyRegion}`, {side: t(`common:side.${side}`)})} tone="primary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 12, paddingBottom: 8},
  limbName: {position: 'absolute', top: 8, left: 8},
});
