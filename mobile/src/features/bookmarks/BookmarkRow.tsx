import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Bookmark } from '@/shared/api/types';
import { useIsBookmarkPending } from '@/shared/sync/useSyncStatus';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { PendingMark } from '@/shared/ui/PendingMark';
import { Picture } from '@/shared/ui/Picture';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';

import { summarizeBookmark } from './bookmarkSummary';

const REMOVE_SWIPE_DISTANCE = 110;
const thumbnailClass = 'aspect-[4/3] w-[34%] rounded-row';

function RemoveAction(): ReactNode {
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-1.5 bg-destructive pr-gutter"
    >
      <Icon name="trash-outline" color="primary-foreground" />
      <Text variant="label" color="primary-foreground">
        Remove
      </Text>
    </View>
  );
}

interface BookmarkRowProps {
  bookmark: Bookmark;
  onOpen: () => void;
  onRemove: () => void;
}

export function BookmarkRow({ bookmark, onOpen, onRemove }: BookmarkRowProps): ReactNode {
  const { overline, title, details, imageUrl } = summarizeBookmark(bookmark);
  const isPending = useIsBookmarkPending(bookmark);
  // The row follows the finger, so the end of a swipe would otherwise count as a press.
  const [isSwiping, setIsSwiping] = useState(false);

  return (
    <Swipeable
      rightThreshold={REMOVE_SWIPE_DISTANCE}
      renderRightActions={() => <RemoveAction />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onRemove}
    >
      <View className="flex-row items-center bg-background py-2 pl-gutter pr-2">
        <Pressable
          role="button"
          aria-label={`${title}, ${overline}, ${details}${isPending ? ', waiting to sync' : ''}`}
          disabled={isSwiping}
          onPress={onOpen}
          className="flex-1 flex-row items-center gap-3 active:opacity-70"
        >
          <Picture source={imageUrl} className={thumbnailClass} />
          <View className="flex-1">
            <Text variant="overline" numberOfLines={1}>
              {overline}
            </Text>
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            <View className="flex-row items-center gap-1">
              {isPending && <PendingMark />}
              <Text variant="secondary" numberOfLines={1} className="flex-1">
                {details}
              </Text>
            </View>
          </View>
        </Pressable>
        <IconButton
          icon="bookmark"
          color="brand"
          iconSize={20}
          label={`Remove bookmark: ${title}`}
          isDisabled={isSwiping}
          onPress={onRemove}
        />
      </View>
    </Swipeable>
  );
}

export function BookmarkRowSkeleton(): ReactNode {
  return (
    <View className="mr-11 flex-row items-center gap-3 py-2 pl-gutter pr-2">
      <Skeleton className={thumbnailClass} />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3 w-1/2 rounded-full" />
        <Skeleton className="h-[18px] rounded-full" />
        <Skeleton className="h-3 w-3/4 rounded-full" />
      </View>
    </View>
  );
}
