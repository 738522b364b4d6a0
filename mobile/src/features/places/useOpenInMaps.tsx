import * as Clipboard from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import type { PlaceSummary } from '@/shared/api/types';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast';

import { getMapsApps, getMapsUrl, mapsAppNames, type MapsApp } from './mapLinks';
import { MapsAppRow } from './MapsAppRow';
import { usePreferredMapsApp } from './usePreferredMapsApp';

/** Returns whether `app` opened. Otherwise it copies the address and tells the user. */
async function openMapsApp(app: MapsApp, place: PlaceSummary): Promise<boolean> {
  try {
    await Linking.openURL(getMapsUrl(app, place));
    return true;
  } catch {
    await Clipboard.setStringAsync(place.address || `${place.lat}, ${place.lng}`);
    showToast('Address copied', { description: `Couldn’t open ${mapsAppNames[app]}.` });
    return false;
  }
}

interface OpenInMaps {
  openInMaps: (place: PlaceSummary) => void;
  /** The app chooser, which the caller must render. */
  mapsSheet: ReactNode;
}

export function useOpenInMaps(): OpenInMaps {
  const { mapsApp, setMapsApp } = usePreferredMapsApp();
  const [pendingPlace, setPendingPlace] = useState<PlaceSummary | null>(null);

  async function openInMaps(place: PlaceSummary): Promise<void> {
    const apps = getMapsApps(place);
    const app = apps.length === 1 ? apps[0] : apps.find((candidate) => candidate === mapsApp);
    if (!app) return setPendingPlace(place);

    const isOpened = await openMapsApp(app, place);
    // The preferred app may have been uninstalled, so the next press offers the others.
    if (!isOpened && app === mapsApp) setMapsApp(null);
  }

  async function selectApp(app: MapsApp, place: PlaceSummary): Promise<void> {
    setPendingPlace(null);
    if (await openMapsApp(app, place)) setMapsApp(app);
  }

  const mapsSheet = pendingPlace && (
    <Sheet title="Open in maps" onClose={() => setPendingPlace(null)}>
      {getMapsApps(pendingPlace).map((app) => (
        <MapsAppRow key={app} app={app} onPress={() => void selectApp(app, pendingPlace)} />
      ))}
      <Text variant="secondary" className="mt-2">
        We’ll remember your choice. You can change it in Profile.
      </Text>
    </Sheet>
  );
  return { openInMaps: (place) => void openInMaps(place), mapsSheet };
}
