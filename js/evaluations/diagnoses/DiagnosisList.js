import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {CardList, Icon, IconButton, Row, Stack, Text} from '../../components';
import {getDiagnosisSide, namesOppositeSide} from './diagnosisSide';

/** Lists an evaluation's diagnoses and warns of one that names the other side. Without onRemove it is read-only. */
export function DiagnosisList({diagnoses, side, onRemove}) {
  const {t} = useTranslation('evaluations');
  return (
    <CardList>
      {diagnoses.map((diagnosis) => (
        <Row key={diagnosis.code} style={styles.row}>
          <Stack gap={2} style={styles.text}>
            <Text variant="rowTitle">{diagnosis.code}</Text>
            <Text color="secondaryText">{diagnosis.label}</Text>
            {namesOppositeSide(diagnosis, side) && (
              <Row gap={6} style={styles.warning}>
                <Icon name="alert-outline" size={16} color="warning" />
                <Text variant="caption" weight="medium" color="warning" role="alert" style={styles.text}>
                  {t(`diagnoses.oppositeSide.${getDiagnosisSide(diagnosis)}`)}
                </Text>
              </Row>
            )}
          </Stack>
          {onRemove && (
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('diagnoses.remove', {code: diagnosis.code})}
              onPress={() => onRemove(diagnosis)}
            />
          )}
        </Row>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 12, paddingLeft: 16, paddingRight: 8},
  text: {flex: 1},
  warning: {marginTop: 4, alignItems: 'flex-start'},
});
