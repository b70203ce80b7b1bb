import {useIsFocused} from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {listMeasurementSides} from '../catalog/bodyRegions';
import {Banner, ListSkeleton, Stack, useSnackbar} from '../components';
import {useServices} from '../utilities/ServicesContext';
import {useAcceptedValues} from './scanDrafts';
import {LimbScans} from './section/LimbScans';
import {useEvaluationScans} from './useScans';

const getLimbKey = ({bodySegment, side}) => `${bodySegment}:${side}`;

/**
 * The body of an evaluation's Scan step.
 *
 * @param {object} props
 * @param {(values: {key: string, side: string, valueMm: number}[]) => Promise<void>} props.onValuesAccepted called
 *   when the user returns from accepting a scan. The values are offered again at each mount until it has resolved.
 */
export function ScanSection({evaluationId, side, bodyRegions, onValuesAccepted}) {
  const {t} = useTranslation('scans');
  const {scanner} = useServices();
  const {scans, isLoading} = useEvaluationScans(evaluationId);
  useValueHandover(evaluationId, onValuesAccepted);

  const limbs = bodyRegions.flatMap((bodySegment) =>
    listMeasurementSides(bodySegment, side).map((limbSide) => ({bodySegment, side: limbSide})),
  );
  // A scan stays listed after the evaluation's side or device has changed, so that it can still be deleted.
  const listedLimbs = uniqBy([...limbs, ...scans], getLimbKey);

  if (isLoading) {
    return <ListSkeleton rowCount={2} isInset={false} />;
  }
  return (
    <Stack gap={16}>
      {!scanner.isSupported() && <Banner icon="cube-off-outline" message={t('section.noSensor')} />}
      {listedLimbs.length === 0 && <Banner tone="neutral" message={t('section.noLimb')} />}
      {listedLimbs.map((limb) => (
        <LimbScans
          key={getLimbKey(limb)}
          target={{evaluationId, bodySegment: limb.bodySegment, side: limb.side}}
          scans={scans.filter((scan) => getLimbKey(scan) === getLimbKey(limb))}
          isAddable={limbs.includes(limb)}
        />
      ))}
    </Stack>
  );
}

function useValueHandover(evaluationId, onValuesAccepted) {
  const isFocused = useIsFocused();
  const {showError} = useSnackbar();
  const [values, setValues] = useAcceptedValues(evaluationId);
  const handOver = useEffectEvent(async () => {
    try {
      await onValuesAccepted(values);
      setValues(null);
    } catch (error) {
      showError(error);
    }
  });
  useEffect(() => {
    if (isFocused && values) {
      handOver();
    }
  }, [isFocused, values]);
}
