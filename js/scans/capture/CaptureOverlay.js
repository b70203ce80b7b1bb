import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, ScrollView, View} from 'react-native';
import {Button, Icon, IconTile, Text} from '../../components';
import {createStyles} from '../../theme/theme';
import {getScanHint} from './captureGuidance';

const HINT_APPEARANCE = {
  aim: {icon: 'crosshairs', tone: 'primary'},
  initializing: {icon: 'cellphone', tone: 'primary'},
  holdStill: {icon: 'crosshairs', tone: 'primary'},
  moveRight: {icon: 'arrow-right', tone: 'primary'},
  moveLeft: {icon: 'arrow-left', tone: 'primary'},
  moveBack: {icon: 'arrow-expand-all', tone: 'warning'},
  moveCloser: {icon: 'arrow-collapse-all', tone: 'warning'},
  slowDown: {icon: 'speedometer-slow', tone: 'warning'},
  complete: {icon: 'check-circle', tone: 'success'},
  paused: {icon: 'pause', tone: 'primary'},
  finishing: {icon: 'cube-outline', tone: 'primary'},
};

const NOTICE_APPEARANCE = {
  trackingLost: {icon: 'crosshairs-question', tone: 'warning'},
  interrupted: {icon: 'pause-circle-outline', tone: 'warning'},
  scanFailed: {icon: 'alert-circle-outline', tone: 'error'},
  cameraFailed: {icon: 'camera-off-outline', tone: 'error'},
};

function getNoticeName({phase, isInterrupted, progress}) {
  const hasPoints = progress.pointCount > 0;
  if (phase === 'failed') {
    return hasPoints ? 'scanFailed' : 'cameraFailed';
  }
  if (isInterrupted) {
    return 'interrupted';
  }
  return phase === 'scanning' && hasPoints && !progress.isTracking ? 'trackingLost' : null;
}

/** The user looks at the limb and not at the screen, so a screen reader speaks each new instruction. */
function useAnnouncement(text) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

function Hint({name, aspect}) {
  const {t} = useTranslation('capture');
  const styles = useStyles();
  const {icon, tone} = HINT_APPEARANCE[name];
  const text = t(`hints.${name}`, {aspect: aspect && t(`aspects.${aspect}`)});
  useAnnouncement(text);
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="label" style={styles.hintText}>
        {text}
      </Text>
    </View>
  );
}

function Notice({name}) {
  const {t} = useTranslation('capture');
  const styles = useStyles();
  const title = t(`notices.${name}.title`);
  const message = t(`notices.${name}.message`);
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.noticeContainer}>
      <View style={styles.notice}>
        <IconTile {...NOTICE_APPEARANCE[name]} />
        <Text role="heading" variant="rowTitle" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </View>
    </ScrollView>
  );
}

/** The instruction or problem shown over the camera picture. */
export function CaptureOverlay({session, side, onRestart}) {
  const {t} = useTranslation('capture');
  const styles = useStyles();
  const {phase, progress} = session;
  const noticeName = getNoticeName(session);
  const hint = {
    framing: {name: 'aim'},
    starting: {name: 'aim'},
    scanning: getScanHint(progress, side),
    paused: {name: 'paused'},
    finishing: {name: 'finishing'},
  }[phase];
  return (
    <View style={styles.overlay}>
      {noticeName ? <Notice name={noticeName} /> : <Hint {...hint} />}
      {(phase === 'paused' || noticeName === 'trackingLost') && (
        <Button
          label={t('actions.restart')}
          icon="restart"
          variant="outline"
          size="small"
          onPress={onRestart}
          style={styles.restartButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  overlay: {flex: 1, justifyContent: 'space-between', gap: 8, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12},
  hint: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 9,
    paddingLeft: 12,
    paddingRight: 16,
    borderRadius: 18,
    backgroundColor: colors.background,
  },
  hintText: {flexShrink: 1},
  noticeContainer: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  notice: {
    width: '100%',
    maxWidth: 320,
    alignItems: 'center',
    gap: 8,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  restartButton: {alignSelf: 'center'},
}));
