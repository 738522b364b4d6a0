import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewProps } from '@/platform/map/types';
import { OfflineBanner } from '@/shared/sync/OfflineBanner';
import { MIN_TOUCH_TARGET, radii } from '@/shared/theme/tokens';
import { BackButton } from '@/shared/ui/BackButton';

const HEADER_MAP_TO_WINDOW_RATIO = 0.33;

export interface MapLayoutProps {
  /** `header` gives the panel the remaining height; `full` gives it to the map. */
  mapSize: 'header' | 'full';
  renderMap: (insets: MapViewProps['insets']) => ReactNode;
  /** Floating buttons opposite Back. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A map under the status bar, with `children` in a rounded panel over its lower edge. */
export function MapLayout({ mapSize, renderMap, actions, children }: MapLayoutProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const headerHeight = useWindowDimensions().height * HEADER_MAP_TO_WINDOW_RATIO + radii.sheet;
  const isFull = mapSize === 'full';
  return (
    <View className="flex-1 bg-background">
      {/* First in the tree, so that screen readers reach Back before the pins. */}
      <View className="absolute left-3.5 z-10" style={{ top: top + 4 }}>
        <BackButton variant="floating" />
      </View>
      <View className="absolute right-3.5 z-10 flex-row gap-1" style={{ top: top + 4 }}>
        {actions}
      </View>
      <View style={isFull ? { flex: 1 } : { height: headerHeight }}>
        {renderMap({ top: top + MIN_TOUCH_TARGET, bottom: radii.sheet })}
      </View>
      <View
        className={`overflow-hidden rounded-t-sheet bg-background pt-4 ${isFull ? '' : 'flex-1'}`}
        style={{ marginTop: -radii.sheet }}
      >
        <OfflineBanner />
        {children}
      </View>
    </View>
  );
}
