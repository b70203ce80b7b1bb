import xor from 'lodash/xor';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatMeasurement} from '../../catalog/measurementUnits';
import {BottomSheet, Button, Pills, Stack} from '../../components';
import {useMeasurementUnit} from './useMeasurementUnit';

/**
 * Asks, for each conflict of compareScanValues, which value to keep. onResolve receives the chosen scan entries;
 * closing the sheet keeps every manual value.
 */
export function ScanConflictSheet({conflicts, onResolve}) {
  const {t} = useTranslation('evaluations');
  const [unit] = useMeasurementUnit();
  const [chosenEntries, setChosenEntries] = useState(() => conflicts.map(({scanEntry}) => scanEntry));

  function chooseSource(scanEntry, source) {
    if (chosenEntries.includes(scanEntry) !== (source === 'scan')) {
      setChosenEntries(xor(chosenEntries, [scanEntry]));
    }
  }

  return (
    <BottomSheet
      isVisible
      icon="cube-scan"
      title={t('scanConflict.title', {count: conflicts.length})}
      message={t('scanConflict.message')}
      onClose={() => onResolve([])}
      footer={<Button label={t('scanConflict.confirm')} onPress={() => onResolve(chosenEntries)} />}>
      <Stack gap={16}>
        {conflicts.map(({scanEntry, scanMm, manualMm}) => (
          <Pills
            key={scanEntry.key}
            label={t(`measurements.sideLabel.${scanEntry.side}`, {label: scanEntry.name})}
            options={[
              {
                value: 'manual',
                icon: 'tape-measure',
                label: t('scanConflict.manual', {value: formatMeasurement(manualMm, unit)}),
              },
              {
                value: 'scan',
                icon: 'cube-scan',
                label: t('scanConflict.scan', {value: formatMeasurement(scanMm, unit)}),
              },
            ]}
            value={chosenEntries.includes(scanEntry) ? 'scan' : 'manual'}
            onChange={(source) => chooseSource(scanEntry, source)}
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}
