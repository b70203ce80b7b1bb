import {AxiosError, isAxiosError} from 'axios';

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/**
 * Describes a failed request. `code` is the server's error code, or `network`, `timeout` or `internal`.
 * @returns {{code: string, status: number | null, fields: Record<string, string>}}
 */
export function getApiError(error) {
  if (!isAxiosError(error)) {
    return {code: 'internal', status: null, fields: {}};
  }
  if (!error.response) {
    return {code: TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'network', status: null, fields: {}};
  }
  const {status, data} = error.response;
  return {code: data?.code ?? 'internal', status, fields: data?.fields ?? {}};
}
