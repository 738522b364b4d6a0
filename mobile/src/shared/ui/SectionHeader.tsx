import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

/** The heading of a section. It spans the screen and adds the page gutter itself. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3 px-gutter">
      <Text role="heading" variant="title" className="shrink">
        {title}
      </Text>
      {action && <TextButton {...action} aria-label={`${action.label}: ${title}`} />}
    </View>
  );
}
