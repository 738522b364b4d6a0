import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AddToPlanButton } from '@/features/plans/addToPlan/AddToPlanButton';
import type { Attraction } from '@/shared/api/types';
import { categoryLabels } from '@/shared/format/labels';
import { formatCount } from '@/shared/format/text';
import { CategoryTile } from '@/shared/ui/CategoryIcon';
import { ListRow } from '@/shared/ui/ListRow';

interface AttractionRowProps {
  attraction: Attraction;
  isPlanned: boolean;
  onOpen: () => void;
  onAdd: () => void;
}

export function AttractionRow({
  attraction: { place, videoCount },
  isPlanned,
  onOpen,
  onAdd,
}: AttractionRowProps): ReactNode {
  const subtitle =
    videoCount > 0 ? `Seen in ${formatCount(videoCount, 'video')}` : categoryLabels[place.category];
  return (
    <View className="mx-gutter flex-row items-center gap-2 border-b border-outline py-0.5">
      <View className="flex-1">
        <ListRow
          title={place.name}
          subtitle={subtitle}
          leading={<CategoryTile category={place.category} />}
          onPress={onOpen}
        />
      </View>
      <AddToPlanButton placeName={place.name} isPlanned={isPlanned} onPress={onAdd} />
    </View>
  );
}
