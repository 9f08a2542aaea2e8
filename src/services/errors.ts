import type { ApiErrorBody } from './generated';

export type ErrorCode = ApiErrorBody['code'];

/** The server answered with one of its declared errors. */
export class ApiError extends Error {
  constructor(readonly body: ApiErrorBody) {
    super(`The API answered with error code "${body.code}"`);
    this.name = 'ApiError';
  }
}

/** No answer came from the server, so it may or may not have processed the request. */
export class ConnectionError extends Error {
  constructor() {
    super('The request timed out, failed, or was answered by a proxy or captive portal');
    this.name = 'ConnectionError';
  }
}

export function hasErrorCode(error: unknown, errorCode: ErrorCode): boolean {
  return error instanceof ApiError && error.body.code === errorCode;
}
