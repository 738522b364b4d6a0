import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/api/errorMessages';
import { scenes } from '@/shared/theme/scenes';
import { Icon } from '@/shared/ui/Icon';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';

interface NoticeProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ReactNode;
}

/** `EmptyState` and `ErrorState` are too tall for the space below the video player. */
function Notice({ illustration, title, message, action }: NoticeProps): ReactNode {
  return (
    <View className="mb-2 flex-row items-center gap-3 rounded-card border border-outline bg-card p-2.5">
      <View className="h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-thumbnail bg-brand-subtle">
        {illustration}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary">{message}</Text>
        <View className="items-start">{action}</View>
      </View>
    </View>
  );
}

export function NoPlansNotice(): ReactNode {
  return (
    <Notice
      illustration={<Picture source={scenes.craterSunrise} className="h-full w-full" />}
      title="No plans yet"
      message="Start one here, then add places from any video."
    />
  );
}

export function LoadErrorNotice({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  return (
    <Notice
      illustration={<Icon name="cloud-offline-outline" size={30} color="brand" />}
      title="Couldn’t load your plans"
      message={getErrorMessage(error)}
      action={<TextButton label="Retry" icon="refresh" onPress={onRetry} />}
    />
  );
}
