import type { AxiosRequestConfig } from 'axios';
import { requestReauthentication } from '@/stores/reauthentication';
import { endSession, getAccessToken, useSessionStore } from '@/stores/session';
import { hasErrorCode } from './ApiError';
import { sendHttpRequest } from './http';
import { isUnauthorized, refreshAccessToken } from './refresh';
import type {
  ApiPath,
  CommonRequestOptions,
  HttpMethod,
  RequestArguments,
  RequestOptions,
  ResponseBody,
} from './types';

interface UntypedRequestOptions extends CommonRequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function buildConfig(
  method: HttpMethod,
  pathTemplate: string,
  {
    path,
    query,
    body,
    idempotencyKey,
    signal,
    timeoutMs,
    responseType,
  }: UntypedRequestOptions = {},
): AxiosRequestConfig {
  return {
    method,
    url: pathTemplate.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(`${path?.[name]}`)),
    params: query,
    data: body,
    signal,
    timeout: timeoutMs,
    responseType,
    headers: {
      'Idempotency-Key': idempotencyKey,
      // On a phone axios would otherwise label a multipart body as URL-encoded.
      ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
    },
  };
}

function sendWithToken<Body>(config: AxiosRequestConfig, accessToken: string): Promise<Body> {
  const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
  return sendHttpRequest({ ...config, headers });
}

function isCurrentSession(generation: number): boolean {
  return useSessionStore.getState().generation === generation;
}

/** On 401, refreshes the access token and repeats the request once. A second 401 signs out. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const { tokens, generation } = useSessionStore.getState();
  if (!tokens) {
    return sendHttpRequest(config);
  }
  // A request of an earlier session must neither be repeated as the next user nor sign them out.
  const isRejectedSession = (error: unknown) =>
    isUnauthorized(error) && isCurrentSession(generation);

  let refreshedToken: string | undefined;
  try {
    return await sendWithToken(config, tokens.accessToken);
  } catch (error) {
    if (isRejectedSession(error)) {
      await refreshAccessToken(tokens.accessToken);
      refreshedToken = getAccessToken();
    }
    if (!refreshedToken || !isRejectedSession(error)) {
      throw error;
    }
  }
  try {
    return await sendWithToken(config, refreshedToken);
  } catch (error) {
    if (isRejectedSession(error)) {
      await endSession('expired');
    }
    throw error;
  }
}

/** When the server asks for the password again, prompts for it and repeats the request once. */
async function sendWithReauthentication<Body>(config: AxiosRequestConfig): Promise<Body> {
  const { generation } = useSessionStore.getState();
  try {
    return await sendRequest(config);
  } catch (error) {
    // The next user must not be asked to confirm a request of an earlier session.
    const needsPassword =
      hasErrorCode(error, 'reauthentication_required') && isCurrentSession(generation);
    if (needsPassword && (await requestReauthentication())) {
      return sendRequest(config);
    }
    throw error;
  }
}

function createMethod<Method extends HttpMethod>(method: Method) {
  return <Path extends ApiPath<Method>>(
    path: Path,
    ...[options]: RequestArguments<RequestOptions<Method, Path>>
  ): Promise<ResponseBody<Method, Path>> =>
    sendWithReauthentication(
      buildConfig(method, path, options as UntypedRequestOptions | undefined),
    );
}

/**
 * The HTTP API, typed from the OpenAPI document. Each call rejects with an `ApiError`.
 *
 * @example api.get('/orders/{id}', { path: { id } })
 */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
};
