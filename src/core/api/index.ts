export {
  ApiError,
  type ErrorText,
  getErrorMessage,
  hasErrorCode,
  isRefusal,
  localizeErrorText,
} from './ApiError';
export { api } from './client';
export { resolveApiUrl } from './http';
export { stream, useStreamChannel, useStreamMessage } from './stream';
export type { ResponseBody, Schemas, ServerMessage, ServerMessageOf } from './types';
export { useIdempotentMutation } from './useIdempotentMutation';
