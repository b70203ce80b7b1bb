import {useCallback} from 'react';
import {getApiError} from '../api/apiErrors';
import {useApi} from '../api/useApi';

/** Returns request(method, url, data), which resolves to the response body or throws an error with code and fields. */
export function useApiRequest() {
  const api = useApi();
  return useCallback(
    async (method, url, data) => {
      try {
        const response = await api.request({method, url, [method === 'get' ? 'params' : 'data']: data});
        return response.data;
      } catch (error) {
        const apiError = getApiError(error);
        throw Object.assign(new Error(`${method} ${url} failed with code ${apiError.code}`), apiError);
      }
    },
    [api],
  );
}
