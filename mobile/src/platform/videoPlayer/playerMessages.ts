import { z } from 'zod';

import type { PlayerFailure } from './types';

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('unreachable') }),
  z.object({ type: z.literal('time'), seconds: z.number() }),
  z.object({ type: z.literal('error'), code: z.number() }),
]);

type PlayerMessage = z.infer<typeof messageSchema>;

/** Returns `null` for any other text, since every frame of the page can post to the app. */
export function parsePlayerMessage(text: string): PlayerMessage | null {
  try {
    return messageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** The codes of the IFrame API's `onError` event. Code 2 is a malformed video id. */
const failuresByErrorCode: Record<number, PlayerFailure> = {
  2: 'removed',
  100: 'removed',
  101: 'embeddingDisabled',
  150: 'embeddingDisabled',
};

export function getPlayerFailure(errorCode: number): PlayerFailure {
  return failuresByErrorCode[errorCode] ?? 'playbackError';
}
