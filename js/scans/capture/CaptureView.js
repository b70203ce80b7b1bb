import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, ScreenHeader, useSnackbar} from '../../components';
import {createStyles} from '../../theme/theme';
import {useServices} from '../../utilities/ServicesContext';
import {MIN_VERTEX_COUNT} from '../meshFiles/meshLimits';
import {CameraViewport} from './CameraViewport';
import {getCoveragePercent} from './captureGuidance';
import {CaptureOverlay} from './CaptureOverlay';
import {CapturePanel} from './CapturePanel';
import {CaptureSheet} from './CaptureSheet';
import {useCaptureSession} from './useCaptureSession';

/** The live capture. `onCaptured` receives the path of an OBJ file and must replace this screen. */
export function CaptureView({title, side, settings, onCaptured}) {
  const {t} = useTranslation('capture');
  const styles = useStyles();
  const navigation = useNavigation();
  const {files, haptics} = useServices();
  const {showSnackbar} = useSnackbar();
  const session = useCaptureSession(settings);
  const [sheet, setSheet] = useState(null);
  const {pointCount, coverageMask} = session.progress;
  const isFullyCovered = getCoveragePercent(coverageMask) === 100;

  useEffect(() => {
    if (isFullyCovered) {
      haptics.notifySuccess();
    }
  }, [haptics, isFullyCovered]);

  usePreventRemove(pointCount > 0, ({data: {action}}) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      openSheet('discard', () => navigation.dispatch(action));
    }
  });

  /** A sheet hides the limb, so the scan pauses while one is open. */
  function openSheet(name, confirmAction) {
    session.pause();
    setSheet({
      name,
      wasScanning: session.phase === 'scanning',
      onConfirm() {
        setSheet(null);
        confirmAction();
      },
    });
  }

  function dismissSheet() {
    setSheet(null);
    if (sheet.wasScanning || sheet.name === 'incomplete' || sheet.name === 'partial') {
      session.resume();
    }
  }

  async function saveScan() {
    try {
      const filePath = await session.finish();
      if (filePath === null) {
        openSheet('incomplete', session.restart);
      } else if (navigation.isFocused()) {
        onCaptured(filePath);
      } else {
        await files.removeFile(filePath);
      }
    } catch {
      showSnackbar(t('saveFailed'));
    }
  }

  function handleFinish() {
    if (pointCount < MIN_VERTEX_COUNT) {
      openSheet('incomplete', session.restart);
    } else if (!isFullyCovered) {
      openSheet('partial', saveScan);
    } else {
      saveScan();
    }
  }

  const confirmRestart = () => openSheet('restart', session.restart);

  return (
    <View style={styles.screen}>
      <View style={styles.cameraArea}>
        <CameraViewport session={session} />
        <ScreenHeader
          title={title}
          leading="close"
          actions={<IconButton icon="help-circle-outline" label={t('help.title')} onPress={() => openSheet('help')} />}
        />
        <CaptureOverlay session={session} side={side} onRestart={confirmRestart} />
      </View>
      <CapturePanel session={session} onFinish={handleFinish} onRestart={confirmRestart} />
      {sheet && <CaptureSheet sheet={sheet} progress={session.progress} onClose={dismissSheet} />}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  cameraArea: {flex: 1},
}));
