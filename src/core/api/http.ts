import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';
import i18next from 'i18next';
import { setBackendReachable } from '@/stores/connectivity';
import { toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl.replace(/\/+$/, '');
}

/** Makes a server-relative URL, such as an asset's `logoUrl`, absolute. */
export function resolveApiUrl(url: string): string {
  return httpClient.getUri({ url });
}

/** Sends one request without authentication, and records whether the server was reachable. */
export async function sendHttpRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  try {
    const response = await httpClient.request<Body>({
      ...config,
      headers: { 'Accept-Language': i18next.language, ...config.headers },
    });
    setBackendReachable(true);
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) {
      throw error;
    }
    const apiError = toApiError(error);
    if (apiError.kind !== 'timeout') {
      setBackendReachable(apiError.kind === 'response');
    }
    throw apiError;
  }
}
