import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';

interface ListHeadingProps {
  title: string;
  /** An action at the trailing edge. */
  children?: ReactNode;
}

export function ListHeading({ title, children }: ListHeadingProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3 px-gutter">
      <Text role="heading" variant="overline" color="subtle-foreground" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}
