import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDayDate, formatDayName, getDayItems } from '@/features/itinerary/days';
import type { Plan, PlanItem } from '@/shared/api/types';
import { formatTimestamp, joinDetails } from '@/shared/format/text';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

import { useItemActions } from './useItemActions';
import { useWatchMoment } from './useWatchMoment';

interface ItemMenuProps {
  plan: Plan;
  item: PlanItem;
  onEdit: (field: 'day' | 'note') => void;
}

export function ItemMenu({ plan, item, onEdit }: ItemMenuProps): ReactNode {
  const { toggleVisited, moveItem, removeItem } = useItemActions(plan);
  const watchMoment = useWatchMoment();
  const video = plan.videos.find(({ id }) => id === item.sourceVideoId);
  const dayItems = getDayItems(plan, item.day);
  const number = dayItems.indexOf(item) + 1;
  return (
    <>
      {video && (
        <ListRow
          icon="play-outline"
          title={`Watch from ${formatTimestamp(item.sourceStartSec ?? 0)}`}
          subtitle={video.title}
          onPress={() => watchMoment(item)}
        />
      )}
      <ListRow
        role="checkbox"
        icon="footsteps-outline"
        title="Visited"
        isChecked={item.visited}
        onPress={() => toggleVisited(item)}
      />
      <ListRow
        icon="calendar-outline"
        title="Choose a day"
        subtitle={joinDetails(formatDayName(item.day), formatDayDate(plan, item.day))}
        onPress={() => onEdit('day')}
      />
      <ListRow
        icon="create-outline"
        title={item.note ? 'Edit note' : 'Add a note'}
        subtitle={item.note}
        onPress={() => onEdit('note')}
      />
      {dayItems.length > 1 && (
        <View className="flex-row items-center py-2">
          <View className="h-11 w-11 items-center justify-center rounded-thumbnail bg-subtle">
            <Icon name="swap-vertical" />
          </View>
          <Text
            variant="rowTitle"
            className="flex-1 px-3"
          >{`Stop ${number} of ${dayItems.length}`}</Text>
          <IconButton
            icon="arrow-up"
            iconSize={18}
            label="Move up"
            variant="outlined"
            isDisabled={number === 1}
            onPress={() => moveItem(item, -1)}
          />
          <IconButton
            icon="arrow-down"
            iconSize={18}
            label="Move down"
            variant="outlined"
            isDisabled={number === dayItems.length}
            onPress={() => moveItem(item, 1)}
          />
        </View>
      )}
      <ListRow
        icon="trash-outline"
        title="Remove from plan"
        isDestructive
        onPress={() => removeItem(item)}
      />
    </>
  );
}
