import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ErrorBoundary, Icon, Text, Touchable} from '../components';
import {useRecord} from '../storage/queryHooks';
import {darkColors} from '../theme/tokens';
import {formatLimb} from './scanLabels';
import {useScanModel} from './useScanModel';
import {Backdrop} from './viewer/Backdrop';
import {MeshCanvas} from './viewer/MeshCanvas';
import {computeFraming, createProjection, INITIAL_VIEW} from './viewer/projection';

/** A larger file is downloaded and decoded only when the user opens it. */
const MAX_PICTURE_BYTE_COUNT = 5 * 1024 * 1024;
const PADDING = {top: 12, bottom: 12, side: 16};

/** A dark tile with a picture of the scan and the name of its limb. Pressing it opens the viewer. */
export function ScanThumbnail({scanId, orderId, style}) {
  const {t} = useTranslation('scans');
  const navigation = useNavigation();
  const {data: scan} = useRecord('scan', scanId);
  return (
    <Touchable
      aria-label={scan ? t('viewScanOf', {limb: formatLimb(t, scan)}) : t('scan')}
      onPress={() => navigation.navigate('ScanViewer', {scanId, orderId})}
      style={style}>
      <ScanPicture scan={scan} style={styles.fill} />
      {scan && (
        <Text variant="label" align="center" style={styles.caption}>
          {formatLimb(t, scan)}
        </Text>
      )}
    </Touchable>
  );
}

export function ScanPicture({scan, hasBadge = true, style}) {
  const [viewport, setViewport] = useState(null);
  const {data: model} = useScanModel(scan, {
    enabled: scan?.format === 'obj' && scan.byteCount <= MAX_PICTURE_BYTE_COUNT,
  });
  const projection = useMemo(() => {
    const framing = model && computeFraming(model, model.upDirections[0]);
    return framing && viewport && createProjection({model, framing, view: INITIAL_VIEW, viewport, padding: PADDING});
  }, [model, viewport]);
  return (
    <View
      aria-hidden
      style={[styles.picture, style]}
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setViewport(layout)}>
      <Backdrop />
      <ErrorBoundary fallback={renderIcon}>
        {projection ? <MeshCanvas model={model} projection={projection} /> : renderIcon()}
      </ErrorBoundary>
      {hasBadge && (
        <View style={styles.badge}>
          <Icon name="rotate-3d" size={16} color={darkColors.text} />
        </View>
      )}
    </View>
  );
}

function renderIcon() {
  return (
    <View>
      <Icon name="cube-scan" size={44} color={darkColors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  caption: {padding: 4, color: darkColors.text, backgroundColor: darkColors.background},
  picture: {
    minWidth: 120,
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: darkColors.background,
  },
  badge: {position: 'absolute', top: 8, left: 8, padding: 5, borderRadius: 13, backgroundColor: darkColors.fill},
});
