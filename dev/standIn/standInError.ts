import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';

import type { ErrorBody } from '@/services/api/apiTypes';

type ErrorCode = ErrorBody['code'];

/** Every other code is a 400. */
const STATUS_BY_CODE: Partial<Record<ErrorCode, ContentfulStatusCode>> = {
  not_authenticated: 401,
  invalid_token: 401,
  session_ended: 401,
  confirmation_required: 403,
  photo_quota_exceeded: 403,
  not_found: 404,
  request_too_large: 413,
  photo_too_large: 413,
  unsupported_protocol_version: 426,
  too_many_code_requests: 429,
  too_many_code_failures: 429,
  too_many_password_failures: 429,
  server_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
};

export class StandInError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: ErrorBody['fields'],
  ) {
    super(`The stand-in server answered with ${code}.`);
  }

  createResponse(context: Context): Response {
    const body: ErrorBody = { code: this.code, message: this.message, fields: this.fields };
    return context.json(body, STATUS_BY_CODE[this.code] ?? 400);
  }
}

export function validateBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new StandInError(
    'validation_failed',
    z.flattenError(result.error).fieldErrors as ErrorBody['fields'],
  );
}

export async function readJsonBody<Body>(context: Context, schema: z.ZodType<Body>): Promise<Body> {
  const text = await context.req.text();
  let body: unknown;
  try {
    body = JSON.parse(text || '{}');
  } catch {
    throw new StandInError('malformed_request');
  }
  return validateBody(schema, body);
}
