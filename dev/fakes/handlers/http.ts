import { createOpenApiHttp } from 'openapi-msw';

import type { Page } from '@/shared/api/paging';
import type { paths } from '@/shared/api/schema';

import { FAKE_API_URL } from '../catalog/urls';

const DEFAULT_PAGE_SIZE = 20;

/** msw's `http`, with routes, bodies and responses checked against the OpenAPI types. */
export const http = createOpenApiHttp<paths>({ baseUrl: FAKE_API_URL });

export function getPage<Row>(
  rows: Row[],
  requestUrl: string,
  pageSize = DEFAULT_PAGE_SIZE,
): Page<Row> {
  const url = new URL(requestUrl);
  const start = Number(url.searchParams.get('cursor'));
  const end = start + pageSize;
  url.searchParams.set('cursor', String(end));
  return { next: end < rows.length ? url.href : null, results: rows.slice(start, end) };
}
