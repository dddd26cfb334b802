import { AxiosError } from 'axios';
import i18next, { t } from 'i18next';

/** `response`: the server answered with an error. `network`: the server is unreachable. */
type ApiErrorKind = 'response' | 'timeout' | 'network';

interface ErrorBody {
  code: string;
  message: string;
}

/** Statuses with which a reverse proxy reports that the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

/** An error's text, with the app's language at the time that it was written. */
export interface ErrorText {
  message: string;
  language: string;
}

/** A failed request. Display it with `getErrorMessage`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly language = i18next.language;
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  /** The server's stable error code, such as `us_not_allowed`. */
  readonly code: string | undefined;

  constructor(fields: { kind: ApiErrorKind; message: string; status?: number; code?: string }) {
    super(fields.message);
    this.kind = fields.kind;
    this.status = fields.status;
    this.code = fields.code;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function toApiError({ code, response }: AxiosError): ApiError {
  if (response && isErrorBody(response.data)) {
    return new ApiError({ ...response.data, kind: 'response', status: response.status });
  }
  if (response && !GATEWAY_STATUSES.includes(response.status)) {
    const message = `The response with status ${response.status} has no error body`;
    return new ApiError({ kind: 'response', status: response.status, message });
  }
  if (code === AxiosError.ETIMEDOUT) {
    return new ApiError({ kind: 'timeout', message: 'The request timed out' });
  }
  return new ApiError({ kind: 'network', message: 'The server is unreachable' });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Authentication, a proxy and the rate limit answer before the route sees the request. */
function isTransient({ status, code = 'rate_limited' }: ApiError): boolean {
  return status === 401 || status === 408 || (status === 429 && code === 'rate_limited');
}

/**
 * Whether the server examined the request and refused it, so that repeating it cannot succeed.
 * After any other failure, this attempt or an earlier one may have been committed.
 */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === undefined) return false;
  return error.status < 500 && !isTransient(error);
}

/** The app cannot translate the server's text, so a general one replaces it in another language. */
export function localizeErrorText({ message, language }: ErrorText): string {
  return language === i18next.language ? message : t('common.errors.failed');
}

/** Returns displayable text, in the app's current language, for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.errors.unexpected');
  if (error.kind !== 'response') return t(`common.errors.${error.kind}`);
  return error.code ? localizeErrorText(error) : t('common.errors.unexpected');
}
