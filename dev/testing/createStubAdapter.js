import {AxiosError} from 'axios';

/**
 * Returns an axios adapter that answers from handlers. A request without a handler fails as a network error.
 * @param {Record<string, (body: any, config: object) => [number, any]>} handlers By "METHOD /path". May be async.
 */
export function createStubAdapter(handlers) {
  return async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    if (!handlers[route]) {
      throw new AxiosError(`no stub for ${route}`, AxiosError.ERR_NETWORK, config);
    }
    const [status, data] = await handlers[route](config.data ? JSON.parse(config.data) : undefined, config);
    const response = {status, data, headers: {}, config};
    if (!config.validateStatus(status)) {
      throw new AxiosError(`${route} answered ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}
