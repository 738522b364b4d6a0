import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/shared/ui/ListRow';
import { TextButton } from '@/shared/ui/TextButton';

import { ListHeading } from './ListHeading';

interface RecentSearchListProps {
  searches: string[];
  onSelect: (text: string) => void;
  onClear: () => void;
}

export function RecentSearchList({
  searches,
  onSelect,
  onClear,
}: RecentSearchListProps): ReactNode {
  if (searches.length === 0) return null;
  return (
    <View className="mb-2">
      <ListHeading title="Recent searches">
        <TextButton label="Clear" aria-label="Clear recent searches" onPress={onClear} />
      </ListHeading>
      <View className="px-gutter">
        {searches.map((text) => (
          <ListRow key={text} icon="time-outline" title={text} onPress={() => onSelect(text)} />
        ))}
      </View>
    </View>
  );
}
