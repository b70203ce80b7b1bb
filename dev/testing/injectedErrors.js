import {AxiosError} from 'axios';

export function createNetworkError(config) {
  return new AxiosError('injected network error', AxiosError.ERR_NETWORK, config);
}

export function createStatusError(config, status, data = {}) {
  return new AxiosError(`injected status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, {status, data, config});
}
