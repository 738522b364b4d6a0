import { createAccount, getBody, signIn } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { openPlan, openTab, pressButton } from '../support/navigation';
import { failRequests, stubResponse } from '../support/network';
import { fetchItems, seedPlan } from '../support/seed';
import { expect, test } from '../support/test';

/** Images stay reachable, as a phone would have them in its disk cache. */
const API_PATHS = /^(?!\/media\/)/;

test('offline states', async ({ page, account }) => {
  const jun = await createAccount('Jun');
  const items = await fetchItems(account, 'Jeju', 4);
  await seedPlan(account, { title: 'Busan weekend', items: await fetchItems(account, 'Busan', 3) });
  const plan = await seedPlan(jun, { title: 'Jeju with the crew', items, members: [account] });
  await signIn(page, account);
  await openPlan(page, plan.title);

  await failRequests(page, API_PATHS);
  await page.getByRole('checkbox', { name: 'Visited Dongmun Market' }).click();
  await page.getByRole('checkbox', { name: 'Visited Hamdeok Beach' }).click();
  await expect(page.getByRole('status').filter({ hasText: '2 changes' })).toBeVisible();
  await captureScreen(page, 'offline-pending-rows');

  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await captureScreen(page, 'offline-start');
  await openTab(page, 'Plans');
  await captureScreen(page, 'offline-plans');

  await getBody(jun.api.DELETE('/plans/{id}', { params: { path: { id: plan.id } } }));
  await page.unrouteAll();
  await expect(page.getByRole('alert')).toContainText('2 changes couldn’t be saved');
  await captureScreen(page, 'offline-rejected-changes');
  await openPlan(page, 'Busan weekend');
  await captureScreen(page, 'offline-rejected-changes-in-plan');
  await pressButton(page, 'Dismiss unsaved changes');

  await stubResponse(page, /\/items\//, { status: 401, json: { code: 'not_authenticated' } });
  await page
    .getByRole('checkbox', { name: /^Visited/ })
    .first()
    .click();
  await expect(page.getByText('1 change will sync once you do.')).toBeVisible();
  await captureScreen(page, 'offline-session-ended');
});
