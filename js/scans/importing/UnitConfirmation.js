import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, SegmentedControl, Stack, Text} from '../../components';
import {scaleVector} from '../geometry/vector';
import {inferUnit, isPlausibleSize, MILLIMETERS_PER_UNIT} from '../meshFiles/meshUnits';
import {formatDimensions} from '../scanLabels';
import {MeshViewport} from '../viewer/MeshViewport';
import {Panel} from '../viewer/Panel';

/** Shows an imported mesh with the size that each unit would give it. */
export function UnitConfirmation({model, bodySegment, isSaving, onConfirm}) {
  const {t} = useTranslation('scans');
  const [unit, setUnit] = useState(() => inferUnit(model.size, bodySegment));
  return (
    <>
      <MeshViewport model={model} isUpUnknown />
      <Panel
        buttons={
          <Button
            label={t('import.confirm', {unit: t(`import.units.${unit}`)})}
            isLoading={isSaving}
            onPress={() => onConfirm(MILLIMETERS_PER_UNIT[unit])}
          />
        }>
        <Stack gap={2}>
          <Text role="heading" variant="label" color="secondaryText">
            {t('import.question')}
          </Text>
          <Text variant="heading" aria-live="polite">
            {formatDimensions(scaleVector(model.size, MILLIMETERS_PER_UNIT[unit]))}
          </Text>
        </Stack>
        {isPlausibleSize(model.size, unit, bodySegment) ? (
          <Banner tone="neutral" icon="ruler" message={t('import.explanation')} />
        ) : (
          <Banner tone="warning" message={t('import.unusualSize')} />
        )}
        <SegmentedControl
          aria-label={t('import.unitLabel')}
          options={Object.keys(MILLIMETERS_PER_UNIT).map((value) => ({value, label: value}))}
          value={unit}
          onChange={setUnit}
        />
      </Panel>
    </>
  );
}
