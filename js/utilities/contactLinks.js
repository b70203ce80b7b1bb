import {Platform} from 'react-native';

/** Keeps the leading "+" and the digits, and drops a label such as "Cell:", an extension and further numbers. */
function toDialString(phone) {
  return phone
    .replace(/^[^\d+]+/, '')
    .split(/[a-z,;]/i)[0]
    .replace(/[^\d+]/g, '');
}

export function createCallUrl(phone) {
  return `tel:${toDialString(phone)}`;
}

export function createSmsUrl(phone, body) {
  const url = `sms:${toDialString(phone)}`;
  return body ? `${url}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}` : url;
}

export function createMapUrl(address) {
  return `${Platform.OS === 'ios' ? 'maps:' : 'geo:0,0'}?q=${encodeURIComponent(address)}`;
}
