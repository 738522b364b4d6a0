import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { CenteredMessage } from './CenteredMessage';
import { Icon } from './Icon';
import { useIsSmallScreen } from './useIsSmallScreen';

interface ErrorStateProps {
  /** What failed, such as "Couldn’t load videos". */
  title: string;
  /** The cause, usually from `getErrorMessage`. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  // On a small screen the illustration would push Retry out of view.
  const illustration = !useIsSmallScreen() && (
    <View className="rounded-full border border-dashed border-outline p-2.5">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-brand-subtle">
        <Icon name="cloud-offline-outline" size={34} color="brand" />
      </View>
    </View>
  );
  return (
    <CenteredMessage illustration={illustration} title={title} message={message}>
      <Button label="Retry" icon="refresh" onPress={onRetry} className="min-w-[150px]" />
    </CenteredMessage>
  );
}
