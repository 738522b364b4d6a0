import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Size } from '@/shared/geo/camera';

interface MeasuredFrameProps {
  label: string;
  children: (size: Size) => ReactNode;
}

/** Fills its parent and renders a map once its size is known, since fitting a camera needs it. */
export function MeasuredFrame({ label, children }: MeasuredFrameProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-1 overflow-hidden bg-subtle"
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can report an empty layout.
        if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
