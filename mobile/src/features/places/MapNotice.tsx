import type { ReactNode } from 'react';
import { View } from 'react-native';

import { floatingShadow } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';

interface MapNoticeProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** One line of status that floats over a map. */
export function MapNotice({ message, action }: MapNoticeProps): ReactNode {
  return (
    <View
      className="shrink flex-row items-center gap-2 rounded-card bg-card px-3.5"
      style={floatingShadow}
    >
      <Text role="status" variant="secondary" color="foreground" className="shrink py-2">
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}
