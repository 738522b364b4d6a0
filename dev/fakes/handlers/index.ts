import { getResponse } from 'msw';

import type { Fetch } from '@/shared/api/sendRequest';

import { createErrorResponse, DomainError } from '../errors';
import type { FakeServer } from '../server';
import { createAccountHandlers } from './accounts';
import { createBookmarkHandlers } from './bookmarks';
import { createCatalogHandlers } from './catalog';
import { createItemHandlers } from './items';
import { createPlaceHandlers } from './places';
import { createPlanHandlers } from './plans';
import { createSlotHandlers } from './slot';

const PUBLIC_PATHS = ['/auth/request-code', '/auth/verify'];

/** Returns a `fetch` that answers from `server`. It patches no global and opens no socket. */
export function createFakeFetch(server: FakeServer): Fetch {
  const handlers = [
    ...createAccountHandlers(server),
    ...createBookmarkHandlers(server),
    ...createCatalogHandlers(server),
    ...createItemHandlers(server),
    ...createPlaceHandlers(server),
    ...createPlanHandlers(server),
    ...createSlotHandlers(server),
  ];

  return async (request) => {
    try {
      const isPublic = PUBLIC_PATHS.includes(new URL(request.url).pathname);
      if (!isPublic) server.accounts.authenticateRequest(request);
      return (await getResponse(handlers, request)) ?? createErrorResponse('not_found');
    } catch (error) {
      if (error instanceof DomainError) return createErrorResponse(error.code);
      throw error;
    }
  };
}
