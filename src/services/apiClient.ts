import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import type { UploadFile } from '@/platform/types';

import { ApiError, ConnectionError } from './errors';
import type { ApiErrorBody } from './generated';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = {
  request: <Data = void>(config: AxiosRequestConfig) => Promise<Data>;
  uploadFile: <Data>(config: AxiosRequestConfig, file: UploadFile) => Promise<Data>;
  /** Resolves to bytes, since decoding to text would drop the byte order mark that Excel needs. */
  downloadCsv: (config: AxiosRequestConfig) => Promise<ArrayBuffer>;
};

type ApiClientOptions = {
  httpClient: AxiosInstance;
  deviceId: string;
  token: string | null;
  onResponse: () => void;
  onConnectionError: () => void;
  onUnauthorized: () => void;
};

function hasContentType(response: AxiosResponse, contentType: string): boolean {
  return String(response.headers['content-type']).startsWith(contentType);
}

/** Excludes a captive portal's 200, which is HTML, and truncated JSON, which stays a string. */
function isApiSuccess(response: AxiosResponse): boolean {
  if (response.status === 202 || response.status === 204) return true;
  const isJson = hasContentType(response, 'application/json') && typeof response.data === 'object';
  return response.status < 300 && (isJson || hasContentType(response, 'text/csv'));
}

/** Returns null for a body that is not from the API, such as a proxy's 502 page. */
function readErrorBody(response: AxiosResponse): ApiErrorBody | null {
  if (!hasContentType(response, 'application/json')) return null;
  const body =
    response.data instanceof ArrayBuffer
      ? JSON.parse(new TextDecoder().decode(response.data))
      : response.data;
  return typeof body?.code === 'string' ? body : null;
}

/** Creates a client whose calls reject with ApiError or ConnectionError. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { httpClient, deviceId, token } = options;
  const identityHeaders = { 'X-Device-Id': deviceId, Authorization: token && `Bearer ${token}` };

  async function fetchResponse(config: AxiosRequestConfig): Promise<AxiosResponse | null> {
    try {
      return await httpClient.request({
        ...config,
        headers: { ...config.headers, ...identityHeaders },
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
      });
    } catch (error) {
      if (isAxiosError(error)) return null;
      throw error;
    }
  }

  async function sendRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    const response = await fetchResponse(config);
    if (response && isApiSuccess(response)) {
      options.onResponse();
      return response.data;
    }

    const errorBody = response && readErrorBody(response);
    if (errorBody === null) {
      options.onConnectionError();
      throw new ConnectionError();
    }
    options.onResponse();
    if (errorBody.code === 'unauthorized') options.onUnauthorized();
    throw new ApiError(errorBody);
  }

  return {
    request: sendRequest,
    uploadFile: (config, file) =>
      sendRequest({
        ...config,
        data: file.buildFormData('file'),
        headers: { 'Content-Type': 'multipart/form-data' },
      }),
    downloadCsv: (config) => sendRequest({ ...config, responseType: 'arraybuffer' }),
  };
}
