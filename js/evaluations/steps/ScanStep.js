import uniq from 'lodash/uniq';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ScrollBody, Stack, Text, useSnackbar} from '../../components';
import {ScanSection} from '../../scans/ScanSection';
import {upsertEntry} from '../measurements/measurementEntries';
import {createMeasurementGroups, listMeasurementFields} from '../measurements/measurementGroups';
import {ScanConflictSheet} from '../measurements/ScanConflictSheet';
import {compareScanValues} from '../measurements/scanValues';
import {StepHeading} from './StepHeading';

export function ScanStep({form: {values, devices, changeValues, saveEvaluation}, evaluation}) {
  const {t} = useTranslation('evaluations');
  const {showSnackbar} = useSnackbar();
  const [conflictSheetProps, setConflictSheetProps] = useState(null);

  async function resolveConflicts(conflicts) {
    const chosenEntries = await new Promise((resolve) => setConflictSheetProps({conflicts, onResolve: resolve}));
    setConflictSheetProps(null);
    return chosenEntries;
  }

  async function saveScanValues(scanValues) {
    const fields = listMeasurementFields(createMeasurementGroups(devices, values.side));
    const {acceptedEntries, conflicts} = compareScanValues(scanValues, values.entries, fields);
    const scanEntries = [...acceptedEntries, ...(conflicts.length > 0 ? await resolveConflicts(conflicts) : [])];
    if (scanEntries.length > 0) {
      changeValues({entries: scanEntries.reduce(upsertEntry, values.entries)});
      await saveEvaluation();
      showSnackbar(t('scan.saved', {count: scanEntries.length}));
    }
  }

  return (
    <ScrollBody gap={16}>
      <Stack gap={4}>
        <StepHeading step="scan" devices={devices} />
        <Text color="secondaryText">{t('scan.optional')}</Text>
      </Stack>
      <ScanSection
        evaluationId={evaluation.id}
        side={values.side}
        bodyRegions={uniq(devices.map((device) => device.bodyRegion))}
        onValuesAccepted={saveScanValues}
      />
      {conflictSheetProps && <ScanConflictSheet {...conflictSheetProps} />}
    </ScrollBody>
  );
}
