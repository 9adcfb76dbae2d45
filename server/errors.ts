import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { ErrorResponse } from '../src/data/sightings/contract/schemas';
import { StoreUnavailableError } from './reportStore';

const UNAVAILABLE_RETRY_AFTER_SECONDS = 30;

/** The request has an invalid `field`. The API answers 422. */
export class InvalidFieldError extends Error {
  override name = 'InvalidFieldError';
  readonly field: string;

  constructor(field: string, reason: string) {
    super(`${field}: ${reason}`);
    this.field = field;
  }
}

/** Parses a request body or query string, and throws InvalidFieldError for its first issue. */
export function parseFields<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues as [z.core.$ZodIssue];
  const field = issue.code === 'unrecognized_keys' ? issue.keys[0] : issue.path[0];
  throw new InvalidFieldError(String(field ?? 'body'), issue.message);
}

/** The error's type and stack frames. Its message is omitted, because it can quote a request. */
function formatErrorTrace(error: Error): string {
  const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  return [`Unexpected ${error.name}`, ...frames].join('\n');
}

export function sendError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const sendBody = (statusCode: number, body: ErrorResponse) =>
    reply.code(statusCode).header('cache-control', 'no-store').send(body);

  if (error instanceof InvalidFieldError) {
    sendBody(422, { field: error.field, message: error.message });
  } else if (error instanceof StoreUnavailableError) {
    reply.header('retry-after', UNAVAILABLE_RETRY_AFTER_SECONDS);
    sendBody(503, { message: 'The database is unavailable' });
  } else if (error.statusCode !== undefined && error.statusCode < 500) {
    sendBody(error.statusCode, { message: error.message });
  } else {
    console.error(formatErrorTrace(error));
    sendBody(500, { message: 'Internal server error' });
  }
}
