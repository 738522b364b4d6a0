import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { StateMessage } from './StateMessage';

interface ErrorStateProps {
  /** What failed, such as "Couldn’t load videos". */
  title: string;
  /** The cause, usually from `getErrorMessage`. */
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  icon?: IconName;
}

export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
  icon = 'cloud-offline-outline',
}: ErrorStateProps): ReactNode {
  const illustration = (
    <View className="rounded-full border border-dashed border-outline p-2.5">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-brand-subtle">
        <Icon name={icon} size={34} color="brand" />
      </View>
    </View>
  );
  return (
    <StateMessage illustration={illustration} title={title} message={message}>
      <Button
        label="Retry"
        icon="refresh"
        isLoading={isRetrying}
        onPress={onRetry}
        className="min-w-[150px]"
      />
    </StateMessage>
  );
}
