import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from './BackButton';

/** The Back button, with `children` as actions at the trailing edge. */
export function TopBar({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center justify-between px-1.5">
      <BackButton />
      <View className="flex-row items-center">{children}</View>
    </View>
  );
}
