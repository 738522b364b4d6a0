import path from 'node:path';

import type { Page } from '@playwright/test';

import { findSeriousViolations, findSmallTouchTargets } from './accessibility';
import { PROJECT_DIRECTORY } from './environment';
import { expect, test } from './test';

const SETTLE_INTERVAL_MS = 300;

function describeLayout(): string {
  const elements = [...document.querySelectorAll('[role=dialog], [role=alert], [role=heading]')];
  return JSON.stringify({
    positions: elements.map((element) => Math.round(element.getBoundingClientRect().top)),
    loadedImageCount: [...document.images].filter((image) => image.complete).length,
  });
}

/** Waits until sheets and toasts have stopped moving and images have stopped arriving. */
async function waitForStableLayout(page: Page): Promise<void> {
  let previousLayout;
  let layout = await page.evaluate(describeLayout);
  while (layout !== previousLayout) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    [previousLayout, layout] = [layout, await page.evaluate(describeLayout)];
  }
}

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
  await waitForStableLayout(page);
  if (metadata.hasLargeText) {
    await page.evaluate(enlargeText);
    await waitForStableLayout(page);
  }
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, '.local/screenshots', projectName, `${name}.png`),
  });
  expect.soft(await findSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
  expect.soft(await findSmallTouchTargets(page), `small touch targets in ${name}`).toEqual([]);
}
