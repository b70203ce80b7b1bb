import {AxiosError} from 'axios';

const FILE_ROUTES = {scan: '/scans', attachment: '/attachments'};

/** Wraps a transfer of the files service as an axios adapter, so that it shares the client's token handling. */
function createAdapter(transferFile) {
  return async (config) => {
    const request = {
      url: `${config.baseURL}${config.url}`,
      headers: {Authorization: config.headers.get('Authorization')},
      signal: config.signal,
    };
    const {status, body} = await transferFile(request).catch((error) => {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    });
    const response = {status, data: body, headers: {}, config};
    if (!config.validateStatus(status)) {
      throw new AxiosError(`${config.url} answered ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}

/** Uploads the file of a scan or attachment. onProgress receives a fraction from 0 to 1. */
export function uploadRecordFile({api, files, type, id, path, signal, onProgress}) {
  return api.post(FILE_ROUTES[type], null, {
    signal,
    adapter: createAdapter((request) => files.uploadFile({...request, fields: {id}, path, onProgress})),
  });
}

export function downloadRecordFile({api, files, type, id, path, signal}) {
  return api.get(`${FILE_ROUTES[type]}/${id}/file`, {
    signal,
    adapter: createAdapter((request) => files.downloadFile({...request, path})),
  });
}
