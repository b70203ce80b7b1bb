import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getBodyRegionIcon} from '../../catalog/bodyRegions';
import {
  Button,
  Card,
  DetailFields,
  IconButton,
  Screen,
  ScrollBody,
  Section,
  SelectSheet,
  Stack,
  Text,
} from '../../components';
import {formatPatientName} from '../../patients/patientText';
import {ScanCard} from '../../scans/ScanCard';
import {useEvaluationScans} from '../../scans/useScans';
import {useRecord} from '../../storage/queryHooks';
import {PendingMark} from '../../sync/PendingMark';
import {SyncBanner} from '../../sync/SyncBanner';
import {formatDate} from '../../utilities/dates';
import {DiagnosisList} from '../diagnoses/DiagnosisList';
import {findDevices} from '../evaluationForm';
import {toEntry} from '../measurements/measurementEntries';
import {createMeasurementGroups} from '../measurements/measurementGroups';
import {DeviceList} from './DeviceList';
import {MeasurementTable} from './MeasurementTable';

/** The read view of a complete evaluation. onEdit receives the step to reopen. */
export function EvaluationSummary({patient, evaluation, catalogItems, onEdit}) {
  const {t} = useTranslation('evaluations');
  const navigation = useNavigation();
  const {data: clinician} = useRecord('member', evaluation.clinicianId);
  const {scans} = useEvaluationScans(evaluation.id);
  const [isChoosingDevice, setIsChoosingDevice] = useState(false);
  const {side, level, weightKg, activityLevel, diagnoses, measurements, notes} = evaluation;
  const devices = findDevices(catalogItems, evaluation.catalogItemIds);
  const orderableDevices = devices.filter((device) => !device.archivedAt);

  function createOrder() {
    if (orderableDevices.length === 1) {
      navigation.replace('OrderEditor', {evaluationId: evaluation.id, catalogItemId: orderableDevices[0].id});
    } else {
      setIsChoosingDevice(true);
    }
  }

  function renderSection(step, content) {
    return (
      <Section title={t(`stepTitles.${step}`)} actionLabel={t(`summary.edit.${step}`)} onAction={() => onEdit(step)}>
        {content}
      </Section>
    );
  }

  function renderTextCard(text, emptyText) {
    return (
      <Card isPadded>
        <Text selectable color={text ? 'text' : 'secondaryText'}>
          {text || emptyText}
        </Text>
      </Card>
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={formatPatientName(patient)}
      actions={
        <IconButton icon="pencil-outline" label={t('summary.edit.evaluation')} onPress={() => onEdit('patient')} />
      }
      footer={
        evaluation.status === 'complete' && orderableDevices.length > 0 ? (
          <Button label={t('summary.createOrder')} onPress={createOrder} />
        ) : (
          <Button label={t('summary.chooseDevice')} onPress={() => onEdit('diagnosis')} />
        )
      }>
      <SyncBanner />
      <ScrollBody>
        {devices.length > 0 && <DeviceList evaluation={evaluation} devices={devices} />}
        <Card isPadded>
          <Stack>
            <DetailFields
              fields={[
                {label: t('summary.date'), value: formatDate(evaluation.createdAt)},
                {label: t('summary.clinician'), value: clinician?.displayName},
                {label: t('summary.level'), value: level && t(`levels.${level}`)},
                {label: t('patient.weight'), value: weightKg && `${weightKg} kg`},
                {
                  label: t('patient.activityLevel'),
                  value: activityLevel && t(`activityLevels.${activityLevel}`),
                  isWide: true,
                },
              ]}
            />
            {evaluation.isPending && <PendingMark />}
          </Stack>
        </Card>
        {renderSection(
          'diagnosis',
          diagnoses.length > 0 ? (
            <DiagnosisList diagnoses={diagnoses} side={side} />
          ) : (
            renderTextCard('', t('diagnoses.none'))
          ),
        )}
        {renderSection('notes', renderTextCard(notes, t('summary.noNotes')))}
        {renderSection(
          'measurements',
          <Stack>
            {createMeasurementGroups(devices, side).map((group) => (
              <MeasurementTable key={group.bodyRegion} group={group} entries={measurements.map(toEntry)} />
            ))}
          </Stack>,
        )}
        {renderSection(
          'scan',
          scans.length > 0
            ? scans.map(({id}) => <ScanCard key={id} scanId={id} />)
            : renderTextCard('', t('summary.noScans')),
        )}
      </ScrollBody>
      <SelectSheet
        isVisible={isChoosingDevice}
        onClose={() => setIsChoosingDevice(false)}
        title={t('summary.whichDevice')}
        options={orderableDevices.map((device) => ({
          value: device.id,
          label: device.name,
          icon: getBodyRegionIcon(device.bodyRegion),
        }))}
        onSelect={(catalogItemId) => navigation.navigate('OrderEditor', {evaluationId: evaluation.id, catalogItemId})}
      />
    </Screen>
  );
}
