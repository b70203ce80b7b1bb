import {useNavigation} from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Icon, Stack, Text, Touchable} from '../components';
import {useRecord} from '../storage/queryHooks';
import {formatDate} from '../utilities/dates';
import {formatLimb} from './scanLabels';
import {ScanPicture} from './ScanThumbnail';

/** A scan in an order's detail. Pressing it opens the viewer. It renders nothing until the device has the record. */
export function ScanCard({scanId, orderId}) {
  const {t} = useTranslation('scans');
  const navigation = useNavigation();
  const {data: scan} = useRecord('scan', scanId);
  if (!scan) {
    return null;
  }
  const limb = formatLimb(t, scan);
  const measurementCount = uniqBy(scan.landmarks, 'name').length;
  return (
    <Card>
      <Touchable
        aria-label={t('viewScanOf', {limb})}
        onPress={() => navigation.navigate('ScanViewer', {scanId, orderId})}
        style={styles.row}>
        <ScanPicture scan={scan} />
        <Stack gap={2} style={styles.texts}>
          <Text variant="rowTitle">{limb}</Text>
          <Text variant="caption" color="secondaryText">
            {`${t(`sources.${scan.source}`)} · ${formatDate(scan.capturedAt)}`}
          </Text>
          <Text variant="caption" color="secondaryText">
            {measurementCount > 0
              ? t('measurementCount', {count: measurementCount})
              : t('pointCount', {count: scan.vertexCount})}
          </Text>
          <Text variant="label" color="primary" style={styles.action}>
            {t('viewAndExport')}
          </Text>
        </Stack>
        <Stack style={styles.chevron}>
          <Icon name="chevron-right" size={22} color="secondaryText" />
        </Stack>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  texts: {flex: 1, justifyContent: 'center', paddingVertical: 12, paddingLeft: 14},
  action: {marginTop: 6},
  chevron: {justifyContent: 'center', paddingRight: 14},
});
