import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { Button } from '@/shared/ui/Button';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import type { PlayerError } from './usePlayerStatus';

interface ErrorContent {
  icon: IconName;
  title: string;
  message: string;
  canRetry?: boolean;
  canOpenYouTube?: boolean;
}

const errorContents: Record<PlayerError, ErrorContent> = {
  removed: {
    icon: 'videocam-off-outline',
    title: 'Video unavailable',
    message: 'It was removed or made private. Its places are still here.',
  },
  embeddingDisabled: {
    icon: 'lock-closed-outline',
    title: 'Only plays on YouTube',
    message: 'The creator turned off playback in other apps.',
    canOpenYouTube: true,
  },
  neverReady: {
    icon: 'hourglass-outline',
    title: 'The video didn’t load',
    message: 'YouTube is taking too long to respond.',
    canRetry: true,
    canOpenYouTube: true,
  },
  playbackError: {
    icon: 'alert-circle-outline',
    title: 'Playback stopped',
    message: 'Something went wrong with the player.',
    canRetry: true,
    canOpenYouTube: true,
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'The video needs a connection',
    message: 'You can still add its places to a plan.',
    canRetry: true,
  },
};

interface PlayerErrorPanelProps {
  error: PlayerError;
  thumbnailUrl: string;
  onRetry: () => void;
  onOpenYouTube: () => void;
}

/** Replaces the player when it cannot play. */
export function PlayerErrorPanel({
  error,
  thumbnailUrl,
  onRetry,
  onOpenYouTube,
}: PlayerErrorPanelProps): ReactNode {
  const { icon, title, message, canRetry, canOpenYouTube } = errorContents[error];
  return (
    <ThemeProvider scheme="dark" className="flex-1 bg-background">
      <Image
        source={thumbnailUrl}
        accessibilityLabel=""
        style={[StyleSheet.absoluteFill, { opacity: 0.16 }]}
      />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow items-center justify-center gap-1 px-gutter py-3"
      >
        <Icon name={icon} size={26} color="brand" />
        <Text role="alert" variant="cardTitle" className="text-center">
          {title}
        </Text>
        <Text variant="secondary" color="foreground" className="text-center">
          {message}
        </Text>
        <View className="mt-2 flex-row flex-wrap justify-center gap-2">
          {canRetry && (
            <Button
              label="Retry"
              aria-label="Retry video"
              icon="refresh"
              size="small"
              onPress={onRetry}
            />
          )}
          {canOpenYouTube && (
            <Button
              label="Watch on YouTube"
              icon="logo-youtube"
              size="small"
              variant={canRetry ? 'secondary' : 'primary'}
              onPress={onOpenYouTube}
            />
          )}
        </View>
      </ScrollView>
    </ThemeProvider>
  );
}
