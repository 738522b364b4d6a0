import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { pressButton, runOutsideApp } from '@test/actions';
import { mina, places } from '@test/fixtures';
import { applyRemoteWrite, openItem, openSeededPlan } from '@test/planDetail';

const { hamdeokBeach } = places;

async function openItemSheet() {
  const plan = await openSeededPlan({ items: [hamdeokBeach] });
  await openItem(hamdeokBeach);
  return plan;
}

function pressHardwareBack() {
  return runOutsideApp(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function isBackSwipeEnabled() {
  return screen.container.queryAll(({ props }) => 'gestureEnabled' in props).at(-1)?.props
    .gestureEnabled;
}

if (Platform.OS === 'android') {
  describe('the back button', () => {
    it('closes the sheet and keeps its screen', async () => {
      await openItemSheet();
      await pressHardwareBack();

      expect(screen.getByRole('button', { name: 'Plan options' })).toBeOnTheScreen();
    });

    it('closes only the top sheet after the one below it has rendered again', async () => {
      const plan = await openItemSheet();
      await pressButton('Open in maps');
      const changes = { title: 'Renamed' };
      await applyRemoteWrite(mina, { type: 'updatePlan', planId: plan.id, changes });
      await pressHardwareBack();

      expect(screen.getByRole('button', { name: 'Remove from plan' })).toBeOnTheScreen();
    });
  });
} else {
  describe('the back swipe', () => {
    it('is disabled while a sheet is open', async () => {
      await openItemSheet();

      expect(isBackSwipeEnabled()).toBe(false);
    });

    it('is enabled after the sheet closes', async () => {
      await openItemSheet();
      await pressButton('Close');

      expect(isBackSwipeEnabled()).toBe(true);
    });
  });
}
