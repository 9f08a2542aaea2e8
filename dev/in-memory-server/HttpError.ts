import type { ApiErrorBody } from '@/services/generated';

type OmitMessage<Body> = Body extends unknown ? Omit<Body, 'message'> : never;

export type ErrorDetails = OmitMessage<ApiErrorBody>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly details: ErrorDetails,
  ) {
    super(`The request was rejected with status ${status} and code "${details.code}"`);
  }

  buildResponse(): { status: number; body: ApiErrorBody } {
    return { status: this.status, body: { ...this.details, message: this.message } };
  }
}
