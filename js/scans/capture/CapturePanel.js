import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, Chip, Inset, Row, Stack, Text} from '../../components';
import {createStyles} from '../../theme/theme';
import {classifyDistance} from './captureGuidance';
import {CoverageRing} from './CoverageRing';

const MAX_READOUT_FONT_SCALE = 1.4;

function DistanceChip({distanceMm}) {
  const {t} = useTranslation('capture');
  const distanceClass = classifyDistance(distanceMm);
  if (distanceClass === null) {
    return <Chip icon="arrow-expand-horizontal" label={t('distance.recommended')} />;
  }
  const isGood = distanceClass === 'good';
  return (
    <Chip
      icon={isGood ? 'check' : 'alert-outline'}
      tone={isGood ? 'success' : 'warning'}
      label={t(`distance.${distanceClass}`, {centimeters: Math.floor(distanceMm / 10)})}
    />
  );
}

function CaptureButtons({session, onFinish, onRestart}) {
  const {t} = useTranslation('capture');
  const styles = useStyles();
  const {phase, isCameraRunning, isInterrupted, progress} = session;

  if (phase === 'framing' || phase === 'starting') {
    return (
      <Button
        label={t('actions.start')}
        icon="cube-scan"
        isLoading={phase === 'starting' || !isCameraRunning}
        onPress={session.start}
        style={styles.button}
      />
    );
  }
  if (phase === 'failed' && progress.pointCount === 0) {
    return <Button label={t('common:actions.retry')} onPress={session.restart} style={styles.button} />;
  }
  const secondaryButtonProps = {
    scanning: {label: t('actions.pause'), icon: 'pause', onPress: session.pause},
    paused: {label: t('actions.resume'), icon: 'play', onPress: session.resume, isDisabled: isInterrupted},
    finishing: {label: t('actions.pause'), icon: 'pause', isDisabled: true},
    failed: {label: t('actions.restart'), onPress: onRestart},
  }[phase];
  return (
    <>
      <Button variant="secondary" {...secondaryButtonProps} style={styles.button} />
      <Button label={t('actions.finish')} isLoading={phase === 'finishing'} onPress={onFinish} style={styles.button} />
    </>
  );
}

/** The coverage, point count, distance and controls under the camera picture. */
export function CapturePanel({session, onFinish, onRestart}) {
  const {t} = useTranslation('capture');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {phase, isScannerRunning, progress} = session;
  const isMeasuring = phase === 'scanning' && progress.isTracking;
  return (
    <View style={[styles.panel, {paddingBottom: insets.bottom}]}>
      <Inset>
        <Row gap={16}>
          <CoverageRing
            coverageMask={progress.coverageMask}
            cameraSector={isMeasuring ? progress.cameraSector : null}
          />
          <Stack gap={2} style={styles.readout}>
            <Text variant="heading" maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}>
              {isScannerRunning ? t('pointCount', {count: progress.pointCount}) : t('notStarted')}
            </Text>
            <Text
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
              style={styles.caption}>
              {t('keepStill')}
            </Text>
            <DistanceChip distanceMm={isMeasuring ? progress.distanceMm : 0} />
          </Stack>
        </Row>
        <Row gap={12}>
          <CaptureButtons session={session} onFinish={onFinish} onRestart={onRestart} />
        </Row>
      </Inset>
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  panel: {
    paddingTop: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  readout: {flex: 1, alignItems: 'flex-start'},
  caption: {marginBottom: 6},
  button: {flex: 1, paddingHorizontal: 8},
}));
