import uniq from 'lodash/uniq';

/** Hermes has no Intl.supportedValuesOf. The device's zone is always offered besides these. */
const COMMON_TIME_ZONES = `America/New_York America/Chicago America/Denver America/Phoenix America/Los_Angeles
  America/Anchorage Pacific/Honolulu America/Puerto_Rico America/St_Johns America/Halifax America/Toronto
  America/Winnipeg America/Regina America/Edmonton America/Vancouver America/Mexico_City America/Bogota
  America/Santiago America/Sao_Paulo Europe/London Europe/Dublin Europe/Lisbon Europe/Madrid Europe/Paris
  Europe/Amsterdam Europe/Berlin Europe/Rome Europe/Stockholm Europe/Warsaw Europe/Athens Europe/Helsinki
  Europe/Istanbul Africa/Lagos Africa/Cairo Africa/Johannesburg Africa/Nairobi Asia/Jerusalem Asia/Riyadh Asia/Dubai
  Asia/Karachi Asia/Kolkata Asia/Bangkok Asia/Singapore Asia/Shanghai Asia/Manila Asia/Seoul Asia/Tokyo
  Australia/Perth Australia/Darwin Australia/Adelaide Australia/Brisbane Australia/Sydney Pacific/Auckland`.split(
  /\s+/,
);

export function getDeviceTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "Los Angeles" for America/Los_Angeles. */
export function formatTimeZone(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** "1:54 AM · Eastern Standard Time" */
function formatZoneTime(instant, timeZone) {
  return instant
    .toLocaleTimeString('en-US', {timeZone, hour: 'numeric', minute: '2-digit', timeZoneName: 'long'})
    .replace(/([AP]M)\s/, '$1 · ');
}

/** Returns select options for savedTimeZone, the device's zone and the common zones, each with its time at now. */
export function createTimeZoneOptions(savedTimeZone, now) {
  return uniq([savedTimeZone, getDeviceTimeZone(), ...COMMON_TIME_ZONES]).map((timeZone) => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
    description: formatZoneTime(now, timeZone),
  }));
}
