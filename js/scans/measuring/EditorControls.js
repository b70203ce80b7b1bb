import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, IconButton, Text} from '../../components';
import {createStyles} from '../../theme/theme';

export const GUIDANCE_HEIGHT = 60;

/** Says what to do next, above the mesh. */
export function Guidance({definition, problem}) {
  const {t} = useTranslation('scans');
  const styles = useStyles();
  const instruction = definition ? definition.hint || definition.label : t('measure.adjustHint');
  return (
    <View style={styles.guidanceArea}>
      <View accessible role="status" aria-live="polite" style={[styles.pill, styles.guidance]}>
        <Icon name={problem ? 'alert-circle-outline' : 'gesture-tap'} size={18} color={problem ? 'error' : 'primary'} />
        <Text variant="label" maxFontSizeMultiplier={1.4} style={styles.guidanceText}>
          {problem ? t(`measure.problemHints.${problem}`) : instruction}
        </Text>
      </View>
    </View>
  );
}

/** Tilts or removes the focused measurement. */
export function MeasurementTools({label, isTiltable, onTilt, onRemove}) {
  const {t} = useTranslation('scans');
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles.tools]}>
      {isTiltable && (
        <>
          <Text variant="chip" color="secondaryText" maxFontSizeMultiplier={1.2} style={styles.toolsLabel}>
            {t('measure.tilt')}
          </Text>
          <IconButton icon="rotate-left" label={t('measure.tiltLeft', {label})} onPress={() => onTilt(1)} />
          <IconButton icon="rotate-right" label={t('measure.tiltRight', {label})} onPress={() => onTilt(-1)} />
          <View style={styles.separator} />
        </>
      )}
      <IconButton icon="trash-can-outline" label={t('measure.remove', {label})} onPress={onRemove} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  pill: {
    alignItems: 'center',
    borderRadius: 23,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  guidanceArea: {position: 'absolute', top: 4, left: 16, right: 16, alignItems: 'center', pointerEvents: 'none'},
  guidance: {flexDirection: 'row', gap: 8, paddingHorizontal: 14, paddingVertical: 8},
  guidanceText: {flexShrink: 1},
  tools: {position: 'absolute', left: 12, bottom: 12},
  toolsLabel: {marginTop: 12},
  separator: {alignSelf: 'stretch', height: 1, backgroundColor: colors.border},
}));
