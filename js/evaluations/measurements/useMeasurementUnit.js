import {usePreference} from '../../storage/usePreference';

/** Returns [unit, setUnit] for the unit in which this phone shows and takes measurements. */
export function useMeasurementUnit() {
  return usePreference('measurementUnit', 'mm');
}
