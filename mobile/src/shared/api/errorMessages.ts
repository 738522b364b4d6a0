import { ApiError, type ErrorCode } from './apiError';
import { MAX_OWNED_PLANS } from './limits';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const messages: Record<ErrorCode, string> = {
  network: 'Can’t reach SeenThere. Check your connection and try again.',
  timeout: 'SeenThere is taking too long to answer. Please try again.',
  invalid: 'Some of the details aren’t valid. Check them and try again.',
  code_incorrect: 'Code incorrect',
  code_expired: 'This code has expired. Request a new code.',
  code_locked: 'Too many attempts. Request a new code.',
  not_authenticated: 'Your session has ended. Please sign in again.',
  owner_only: 'Only the plan’s owner can do that.',
  not_found: 'This is no longer available.',
  item_not_found: 'That place is no longer in the plan.',
  place_not_found: 'That place is no longer available.',
  duplicate_item: 'Already in this plan.',
  owner_cannot_leave: 'Make someone else the owner, or delete the plan.',
  conflict: 'That clashes with another change. Please try again.',
  invite_expired: 'Invite expired',
  too_large: 'That’s too much to send at once.',
  item_limit: 'This plan is full.',
  member_limit: 'This plan is full.',
  plan_limit: `You can own up to ${MAX_OWNED_PLANS} plans. Delete one to make room.`,
  day_out_of_range: 'That day is no longer part of the trip.',
  empty_catalog: 'There are no trips to suggest yet.',
  throttled: 'Too many tries. Wait a moment and try again.',
  mail_unavailable: 'We couldn’t send your code. Please try again in a moment.',
  geocoder_unavailable: 'Address search isn’t available right now. Please try again.',
  unavailable: 'SeenThere is having trouble right now. Please try again in a moment.',
};

/** Returns the user's text for `code`. A newer server may send a code that has none. */
export function getCodeMessage(code: ErrorCode): string {
  return messages[code] ?? DEFAULT_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getCodeMessage(error.code) : DEFAULT_MESSAGE;
}
