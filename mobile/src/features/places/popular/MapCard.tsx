import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { floatingShadow } from '@/shared/theme/tokens';

const MAX_WINDOW_HEIGHT_RATIO = 0.5;

interface MapCardProps {
  /** Stays in view while `children` scroll. */
  footer: ReactNode;
  children: ReactNode;
}

export function MapCard({ footer, children }: MapCardProps): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  return (
    <View
      aria-live="polite"
      className="rounded-card border border-outline bg-card"
      style={{ ...floatingShadow, maxHeight }}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="px-4 pb-2 pt-4">
        {children}
      </ScrollView>
      <View className="px-3 pb-3 pt-1.5">{footer}</View>
    </View>
  );
}
