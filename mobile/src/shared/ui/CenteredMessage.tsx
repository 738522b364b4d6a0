import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface CenteredMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The action. */
  children: ReactNode;
}

/** The centred layout that empty and error states share. */
export function CenteredMessage({
  illustration,
  title,
  message,
  children,
}: CenteredMessageProps): ReactNode {
  return (
    <View className="grow items-center justify-center px-8 py-6">
      {illustration}
      <Text role="heading" variant="title" className="mt-5 text-center">
        {title}
      </Text>
      <Text color="subtle-foreground" className="mb-5 mt-1.5 max-w-[310px] text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
