import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { MAIL_DIRECTORY } from './environment';

const readFileNames = new Set<string>();

function findUnreadMessage(email: string): string | undefined {
  const directory = path.join(MAIL_DIRECTORY, 'new');
  for (const fileName of readdirSync(directory).reverse()) {
    if (readFileNames.has(fileName)) continue;
    const message = readFileSync(path.join(directory, fileName), 'utf8');
    if (message.includes(`X-RcptTo: ${email}`)) {
      readFileNames.add(fileName);
      return message;
    }
  }
}

/** Waits for the next message that the SMTP server receives for `email`, and returns its code. */
export async function waitForSignInCode(email: string): Promise<string> {
  let message: string | undefined;
  await expect.poll(() => (message = findUnreadMessage(email)), { intervals: [25] }).toBeDefined();
  const code = message?.match(/^(?:Subject:.*\b|\s*)(\d{6})\b/m)?.[1];
  if (!code) throw new Error(`The message to ${email} contains no six-digit code.`);
  return code;
}
