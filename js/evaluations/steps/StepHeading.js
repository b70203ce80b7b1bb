import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Row, Text} from '../../components';
import {STEPS} from '../evaluationForm';

export function StepHeading({step, devices = [], action}) {
  const {t} = useTranslation('evaluations');
  const position = t('stepper.position', {number: STEPS.indexOf(step) + 1, total: STEPS.length});
  const deviceNames = devices.map((device) => device.name).join(', ');

  return (
    <Row gap={12}>
      <View style={styles.text}>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {deviceNames ? `${position} · ${deviceNames}` : position}
        </Text>
        <Text variant="heading" role="heading">
          {t(`stepTitles.${step}`)}
        </Text>
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({text: {flex: 1}});
