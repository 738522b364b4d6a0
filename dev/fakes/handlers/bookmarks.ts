import type { RequestHandler } from 'msw';

import type { FakeServer } from '../server';
import { getPage, http } from './http';

export function createBookmarkHandlers({ accounts, bookmarks }: FakeServer): RequestHandler[] {
  return [
    http.get('/bookmarks', ({ request, response }) => {
      const { user } = accounts.authenticateRequest(request);
      return response(200).json(getPage(bookmarks.getBookmarks(user), request.url));
    }),
    http.put('/bookmarks/{targetType}/{targetId}', ({ request, params, response }) => {
      const { user } = accounts.authenticateRequest(request);
      return response(200).json(bookmarks.addBookmark(user, params));
    }),
    http.delete('/bookmarks/{targetType}/{targetId}', ({ request, params, response }) => {
      bookmarks.removeBookmark(accounts.authenticateRequest(request).user, params);
      return response(204).empty();
    }),
  ];
}
