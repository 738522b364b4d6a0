import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { PlanItem } from '@/shared/api/types';
import { formatTimestamp } from '@/shared/format/text';
import { Icon } from '@/shared/ui/Icon';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

import { useWatchMoment } from '../item/useWatchMoment';

interface MomentButtonProps {
  item: PlanItem;
  thumbnailUrl: string;
}

/** The thumbnail that links an item to its moment in the source video. */
export function MomentButton({ item, thumbnailUrl }: MomentButtonProps): ReactNode {
  const watchMoment = useWatchMoment();
  const timestamp = formatTimestamp(item.sourceStartSec ?? 0);
  return (
    <Pressable
      role="button"
      aria-label={`Watch ${item.place.name} from ${timestamp}`}
      onPress={() => watchMoment(item)}
      className="active:opacity-70"
    >
      <Picture
        source={thumbnailUrl}
        placeholderIcon="film-outline"
        className="h-11 w-16 items-start justify-end rounded-[10px] p-0.5"
      >
        <View aria-hidden className="flex-row items-center gap-0.5 rounded-full bg-scrim/75 px-1">
          <Icon name="play" size={8} color="white" />
          <Text variant="timestamp" color="white" allowFontScaling={false} style={{ fontSize: 10 }}>
            {timestamp}
          </Text>
        </View>
      </Picture>
    </Pressable>
  );
}
