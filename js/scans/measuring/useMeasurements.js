import {useCallback, useMemo} from 'react';
import {measurePlacement} from './placements';

/** Measures every placement. Placements are immutable, so only one that changed is sliced again. */
export function useMeasurements(mesh, placements) {
  const cache = useMemo(() => ({mesh, measurements: new WeakMap()}), [mesh]);
  const measure = useCallback(
    (placement) => {
      if (!cache.measurements.has(placement)) {
        cache.measurements.set(placement, measurePlacement(cache.mesh, placement));
      }
      return cache.measurements.get(placement);
    },
    [cache],
  );
  const measurements = useMemo(
    () => Object.entries(placements).map(([key, placement]) => ({key, ...measure(placement)})),
    [placements, measure],
  );
  return {measurements, measure};
}
