import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Shows and announces `message`. It renders nothing without one. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" size={16} color="destructive" />
      <Text role="alert" variant="label" color="destructive" className="shrink">
        {message}
      </Text>
    </View>
  );
}
