import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import * as ExpoLinking from 'expo-linking';
import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';

import { device, network } from '../environment';

/** The implementations return only the fields that the app reads, hence the loose types. */
function implementMock(mock: unknown, implementation: (...args: never[]) => unknown): void {
  (mock as jest.Mock).mockReset().mockImplementation(implementation as () => unknown);
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** Connects the mocks of the native modules to `device` and `network`. */
export function resetNativeModules(): void {
  implementMock(NetInfo.addEventListener, (listener: (state: { isConnected: boolean }) => void) => {
    listener({ isConnected: network.isConnected });
    return addListener(device.netInfoListeners, listener).remove;
  });
  implementMock(AppState.addEventListener, (_, listener) =>
    addListener(device.appStateListeners, listener),
  );

  implementMock(Linking.addEventListener, (_, listener) =>
    addListener(device.linkListeners, listener),
  );
  implementMock(Linking.openURL, async (url) => device.openedUrls.push(url));
  implementMock(ExpoLinking.getLinkingURL, () => device.launchUrl);
  implementMock(ExpoLinking.clearInitialURL, () => (device.launchUrl = null));

  implementMock(Clipboard.setStringAsync, async (text) => device.copiedTexts.push(text) > 0);
  implementMock(Clipboard.getStringAsync, async () => device.copiedTexts.at(-1) ?? '');

  const getPermission = async () => ({ granted: device.location !== null });
  implementMock(Location.getForegroundPermissionsAsync, getPermission);
  implementMock(Location.requestForegroundPermissionsAsync, getPermission);
  implementMock(Location.getLastKnownPositionAsync, async () => null);
  implementMock(Location.getCurrentPositionAsync, async () => ({
    coords: { latitude: device.location?.lat, longitude: device.location?.lng },
  }));
}
