import {darkColors, darkTones} from '../../theme/tokens';

/** Teal for a circumference, amber for a distance, red for one that gives no value. */
export function getMeasurementColor({kind, problem}) {
  if (problem) {
    return darkColors.error;
  }
  return kind === 'circumference' ? darkColors.primary : darkTones.warning.foreground;
}
