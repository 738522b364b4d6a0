import path from 'node:path';

import type { Page } from '@playwright/test';

import { findSeriousViolations, findSmallTouchTargets } from './accessibility';
import { PROJECT_DIRECTORY } from './environment';
import { expect, test } from './test';

const ANIMATION_DURATION_MS = 600;

/** Imitates the phone's 200% text size, which the preview lacks, with the limits that `Text` sets. */
function enlargeText(): void {
  for (const element of document.querySelectorAll<HTMLElement>('[style*=font-size]')) {
    const isDecoration = element.closest('[aria-hidden=true], [role=tablist]') !== null;
    if (isDecoration || element.dataset.isEnlarged) continue;
    const { fontSize, lineHeight } = element.style;
    const scale = parseFloat(fontSize) > 24 ? 1.5 : 2;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight) element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.isEnlarged = 'true';
  }
}

/** Saves `.local/screenshots/PROJECT/NAME.png`, and checks the accessibility of what it shows. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { name: projectName, metadata } = test.info().project;
  if (metadata.hasLargeText) await page.evaluate(enlargeText);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, '.local/screenshots', projectName, `${name}.png`),
  });
  expect.soft(await findSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
  expect.soft(await findSmallTouchTargets(page), `small touch targets in ${name}`).toEqual([]);
}
