import type { ReactNode } from 'react';
import { View } from 'react-native';

import { scenes, type SceneName } from '@/shared/theme/scenes';
import { Button } from '@/shared/ui/Button';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

import { MapCard } from './MapCard';

interface SpotsStatusCardProps {
  sceneName: SceneName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** The map's empty or error state. */
export function SpotsStatusCard({
  sceneName,
  title,
  message,
  action,
}: SpotsStatusCardProps): ReactNode {
  return (
    <MapCard footer={<Button size="small" {...action} />}>
      <View className="flex-row items-center gap-3">
        <Picture source={scenes[sceneName]} className="h-16 w-16 rounded-row" />
        <View className="flex-1">
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
    </MapCard>
  );
}
