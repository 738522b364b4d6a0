import type { RequestHandler } from 'msw';

import type { FakeServer } from '../server';
import { http } from './http';

export function createAccountHandlers({ accounts, database }: FakeServer): RequestHandler[] {
  return [
    http.post('/auth/request-code', async ({ request, response }) => {
      accounts.requestCode((await request.json()).email);
      return response(204).empty();
    }),
    http.post('/auth/verify', async ({ request, response }) => {
      const { email, code } = await request.json();
      return response(200).json(accounts.verifyCode(email, code));
    }),
    http.post('/auth/sign-out', ({ request, response }) => {
      delete database.userIdsByToken[accounts.authenticateRequest(request).token];
      return response(204).empty();
    }),
    http.get('/me', ({ request, response }) =>
      response(200).json(accounts.authenticateRequest(request).user),
    ),
    http.patch('/me', async ({ request, response }) => {
      const { user } = accounts.authenticateRequest(request);
      const displayName = (await request.json())?.displayName ?? user.displayName;
      return response(200).json(accounts.renameUser(user, displayName.trim()));
    }),
    http.delete('/me', ({ request, response }) => {
      accounts.deleteUser(accounts.authenticateRequest(request).user);
      return response(204).empty();
    }),
  ];
}
