import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, DarkTheme, EmptyState, Screen} from '../../components';
import {useRecord} from '../../storage/queryHooks';
import {computeAgeMonths} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {CaptureView} from './CaptureView';
import {canCaptureSegment, getScanSettings} from './scanSettings';

const BLOCKER_ICONS = {
  noSensor: 'cube-off-outline',
  unsupportedSegment: 'head-outline',
  permissionNeeded: 'camera-outline',
  permissionDenied: 'camera-off-outline',
};

/** Explains why the capture cannot start, and offers manual measurements in every case. */
function CaptureBlocker({title, name, actionLabel, onAction}) {
  const {t} = useTranslation('capture');
  const navigation = useNavigation();
  return (
    <Screen title={title} leading="close">
      <EmptyState
        icon={BLOCKER_ICONS[name]}
        title={t(`blockers.${name}.title`)}
        message={t(`blockers.${name}.message`)}
        actionLabel={actionLabel}
        onAction={onAction}>
        <Button
          label={t('actions.measureManually')}
          variant={onAction ? 'secondary' : 'primary'}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Screen>
  );
}

function usePatientAgeYears(evaluationId) {
  const {clock} = useServices();
  const {data: evaluation} = useRecord('evaluation', evaluationId);
  const {data: patient} = useRecord('patient', evaluation?.patientId);
  return patient ? Math.floor(computeAgeMonths(patient.dob, clock.now()) / 12) : null;
}

function CaptureGate({evaluationId, side, bodySegment}) {
  const {t} = useTranslation('capture');
  const navigation = useNavigation();
  const {camera, links, scanner} = useServices();
  const {hasPermission, canRequestPermission, requestPermission} = camera.usePermission();
  const ageYears = usePatientAgeYears(evaluationId);
  const title = t(`titles.${bodySegment}`, {context: side});

  if (!scanner.isSupported()) {
    return <CaptureBlocker title={title} name="noSensor" />;
  }
  if (!canCaptureSegment(bodySegment)) {
    return <CaptureBlocker title={title} name="unsupportedSegment" />;
  }
  if (canRequestPermission) {
    return (
      <CaptureBlocker
        title={title}
        name="permissionNeeded"
        actionLabel={t('common:actions.continue')}
        onAction={() => requestPermission()}
      />
    );
  }
  if (!hasPermission) {
    return (
      <CaptureBlocker
        title={title}
        name="permissionDenied"
        actionLabel={t('common:actions.openSettings')}
        onAction={() => links.openSettings()}
      />
    );
  }
  return (
    <CaptureView
      title={title}
      side={side}
      settings={getScanSettings({bodySegment, ageYears})}
      onCaptured={(filePath) =>
        navigation.replace('ScanPreview', {evaluationId, side, bodySegment, filePath, source: 'lidar'})
      }
    />
  );
}

export function ScanCaptureScreen({route}) {
  return (
    <DarkTheme>
      <CaptureGate {...route.params} />
    </DarkTheme>
  );
}
