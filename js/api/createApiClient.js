import axios from 'axios';
import {getApiError} from './apiErrors';
import {formatAuthorization} from './tokenStore';

const REQUEST_TIMEOUT_MS = 15_000;
const MEMBERSHIP_ERROR_CODES = ['membership_removed', 'membership_required'];

/**
 * Returns the axios instance for the server. It sends the access token and refreshes it on a 401.
 * @param {(code: 'unauthorized' | 'membership_removed' | 'membership_required') => void} options.onAccessDenied
 *   Called when the server refuses the refresh token or the membership.
 */
export function createApiClient({baseUrl, tokenStore, onAccessDenied}) {
  const api = axios.create({baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS});
  let pendingRefresh = null;

  async function refreshTokens() {
    const staleTokens = tokenStore.getTokens();
    // A sign-out or a sign-in during the request makes its outcome irrelevant.
    const isSameSession = () => tokenStore.getTokens() === staleTokens;
    try {
      const response = await api.post('/auth/refresh', {refreshToken: staleTokens.refreshToken});
      if (isSameSession()) {
        await tokenStore.setTokens(response.data);
      }
    } catch (error) {
      if (getApiError(error).status === 401 && isSameSession()) {
        onAccessDenied('unauthorized');
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  api.interceptors.request.use((config) => {
    const tokens = tokenStore.getTokens();
    const isAuthenticated = tokens !== null && !config.url.startsWith('/auth/');
    config.headers.set('Authorization', isAuthenticated ? formatAuthorization(tokens) : false);
    return config;
  });

  api.interceptors.response.use(undefined, async (error) => {
    const {code} = getApiError(error);
    if (MEMBERSHIP_ERROR_CODES.includes(code)) {
      onAccessDenied(code);
    }
    const sentAuthorization = error.config?.headers.get('Authorization');
    const tokens = tokenStore.getTokens();
    if (code !== 'unauthorized' || !sentAuthorization || !tokens || error.config.isRetry) {
      throw error;
    }
    if (sentAuthorization === formatAuthorization(tokens)) {
      pendingRefresh ??= refreshTokens();
      await pendingRefresh;
    }
    return api.request({...error.config, isRetry: true});
  });

  return api;
}
