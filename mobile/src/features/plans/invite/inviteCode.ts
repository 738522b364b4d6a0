import { getRandomValues } from 'expo-crypto';

/** The server's alphabet, which omits the look-alikes I, L, O, 0 and 1. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 10;
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);
const LINK_PATTERN = /\/join\/([a-z0-9]{1,32})/i;

export function generateInviteCode(): string {
  const randomValues = getRandomValues(new Uint32Array(CODE_LENGTH));
  return Array.from(randomValues, (value) => ALPHABET[value % ALPHABET.length]).join('');
}

/**
 * Returns the code of the first `https://HOST/join/CODE` or `seenthere://join/CODE` link in `text`.
 * A truncated code is returned too, so that its link leads to "Invite expired" instead of nowhere.
 */
export function parseInviteLink(text: string): string | null {
  return LINK_PATTERN.exec(text)?.[1]?.toUpperCase() ?? null;
}

/** Returns the code in typed or pasted `text`, which is a bare code or contains an invite link. */
export function parseInviteInput(text: string): string | null {
  const code = parseInviteLink(text) ?? text.replace(/[\s-]/g, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}
