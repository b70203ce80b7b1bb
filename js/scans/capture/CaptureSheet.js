import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomSheet, Button, ListRow} from '../../components';
import {MIN_VERTEX_COUNT} from '../meshFiles/meshLimits';
import {getCoveragePercent} from './captureGuidance';

const TIP_ICONS = {
  position: 'human-male-height-variant',
  start: 'crosshairs',
  orbit: 'rotate-360',
  check: 'tape-measure',
};

const QUESTION_APPEARANCE = {
  incomplete: {icon: 'cube-off-outline', tone: 'warning', confirmVariant: 'secondary'},
  partial: {icon: 'circle-slice-6', tone: 'warning', confirmVariant: 'secondary'},
  restart: {icon: 'restart', tone: 'warning', confirmVariant: 'secondary'},
  discard: {icon: 'delete-outline', tone: 'error', dismissVariant: 'secondary', confirmVariant: 'danger'},
};

/** The scanning tips, or the question named by `sheet`: {name, onConfirm}. */
export function CaptureSheet({sheet, progress, onClose}) {
  const {t} = useTranslation('capture');

  if (sheet.name === 'help') {
    return (
      <BottomSheet
        isVisible
        title={t('help.title')}
        onClose={onClose}
        footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
        {Object.entries(TIP_ICONS).map(([tipName, icon]) => (
          <ListRow
            key={tipName}
            icon={icon}
            title={t(`help.${tipName}.title`)}
            subtitle={t(`help.${tipName}.message`)}
            style={styles.tip}
          />
        ))}
      </BottomSheet>
    );
  }

  const {icon, tone, dismissVariant, confirmVariant} = QUESTION_APPEARANCE[sheet.name];
  const message = t(`questions.${sheet.name}.message`, {
    pointCount: progress.pointCount,
    minimumPointCount: MIN_VERTEX_COUNT,
    percent: getCoveragePercent(progress.coverageMask),
  });
  return (
    <BottomSheet
      isVisible
      icon={icon}
      tone={tone}
      title={t(`questions.${sheet.name}.title`)}
      message={message}
      onClose={onClose}
      footer={
        <>
          <Button label={t(`questions.${sheet.name}.dismiss`)} variant={dismissVariant} onPress={onClose} />
          <Button label={t(`questions.${sheet.name}.confirm`)} variant={confirmVariant} onPress={sheet.onConfirm} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  tip: {alignItems: 'flex-start', paddingHorizontal: 0, paddingVertical: 4},
});
