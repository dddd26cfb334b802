import MockAdapter from 'axios-mock-adapter';
import { httpClient } from '@/core/api/http';

/** Answers the app's HTTP requests. A request without a handler gets 404. Reset after each test. */
export const mockApi = new MockAdapter(httpClient);

export function createErrorBody(code: string, message = code) {
  return { code, message, detail: code };
}
