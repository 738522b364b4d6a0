import type { ReactNode } from 'react';

import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';

import { globalMapsApps, koreanMapsApps, type MapsApp } from './mapLinks';
import { MapsAppRow } from './MapsAppRow';
import { usePreferredMapsApp } from './usePreferredMapsApp';

export function PreferredMapsAppSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { mapsApp, setMapsApp } = usePreferredMapsApp();

  function selectApp(app: MapsApp | null): void {
    setMapsApp(app);
    onClose();
  }

  return (
    <Sheet title="Preferred maps app" onClose={onClose}>
      {[...globalMapsApps, ...koreanMapsApps].map((app) => (
        <MapsAppRow
          key={app}
          app={app}
          subtitle={koreanMapsApps.includes(app) ? 'For places in Korea' : undefined}
          isChecked={app === mapsApp}
          onPress={() => selectApp(app)}
        />
      ))}
      <ListRow
        role="radio"
        icon="help"
        title="Ask me next time"
        isChecked={mapsApp === null}
        onPress={() => selectApp(null)}
      />
    </Sheet>
  );
}
