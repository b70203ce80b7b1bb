import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Chip, IconButton, ListRow, ProgressBar, Row} from '../../components';
import {radii} from '../../theme/tokens';
import {useServices} from '../../utilities/ServicesContext';
import {formatTimeOrDate} from '../../utilities/dates';
import {ScanPicture} from '../ScanThumbnail';
import {useDeleteScan} from './useDeleteScan';

const UPLOAD_APPEARANCE = {
  waiting: {icon: 'clock-outline', tone: 'neutral'},
  uploading: {icon: 'cloud-upload-outline', tone: 'info'},
  failed: {icon: 'alert-circle-outline', tone: 'error'},
  done: {icon: 'cloud-check-outline', tone: 'success'},
};

/** A saved scan with its upload state. */
export function ScanRow({scan}) {
  const {t} = useTranslation('scans');
  const navigation = useNavigation();
  const {clock} = useServices();
  const deleteScan = useDeleteScan();
  const {state, progress, retry} = scan.upload;
  return (
    <View>
      <Row gap={0} style={styles.header}>
        <ListRow
          leading={<ScanPicture scan={scan} hasBadge={false} style={styles.picture} />}
          title={t(`sources.${scan.source}`)}
          subtitle={`${formatTimeOrDate(scan.capturedAt, clock.now())}\n${t('pointCount', {count: scan.vertexCount})}`}
          hasChevron={false}
          onPress={() => navigation.navigate('ScanViewer', {scanId: scan.id})}
          style={styles.summary}>
          <Row style={styles.status}>
            <Chip {...UPLOAD_APPEARANCE[state]} label={t(`upload.${state}`, {percent: Math.round(progress * 100)})} />
          </Row>
        </ListRow>
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          label={t('section.delete')}
          onPress={() => deleteScan(scan)}
        />
      </Row>
      {state === 'uploading' && (
        <View style={styles.footer}>
          <ProgressBar tone="info" value={progress} label={t('upload.progressLabel')} />
        </View>
      )}
      {state === 'failed' && (
        <View style={styles.footer}>
          <Button
            variant="secondary"
            size="small"
            icon="refresh"
            label={t('common:actions.retry')}
            onPress={() => retry()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingRight: 6},
  picture: {minWidth: 88, minHeight: 112, borderRadius: radii.field},
  summary: {flex: 1, paddingRight: 0},
  status: {marginTop: 4},
  footer: {paddingHorizontal: 14, paddingBottom: 14},
});
