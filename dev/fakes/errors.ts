import type { ErrorBody } from '@/shared/api/types';

export type ServerErrorCode = ErrorBody['code'];

const statusesByCode: Record<ServerErrorCode, number> = {
  invalid: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_locked: 400,
  not_authenticated: 401,
  owner_only: 403,
  not_found: 404,
  item_not_found: 404,
  place_not_found: 404,
  duplicate_item: 409,
  owner_cannot_leave: 409,
  conflict: 409,
  invite_expired: 410,
  too_large: 413,
  item_limit: 422,
  member_limit: 422,
  plan_limit: 422,
  day_out_of_range: 422,
  empty_catalog: 422,
  throttled: 429,
  mail_unavailable: 503,
  geocoder_unavailable: 503,
  unavailable: 503,
};

export function createErrorResponse(code: ServerErrorCode, init?: ResponseInit): Response {
  const body: ErrorBody = { code, detail: `The request failed with code=${code}.` };
  return Response.json(body, { status: statusesByCode[code], ...init });
}

export class DomainError extends Error {
  readonly code: ServerErrorCode;

  constructor(code: ServerErrorCode) {
    super(`The fake server refused the operation with code=${code}.`);
    this.code = code;
  }
}

export function findById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new DomainError('not_found');
  return row;
}
