import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

const options = [
  { view: 'timeline', label: 'Timeline', icon: 'list' },
  { view: 'map', label: 'Map', icon: 'map-outline' },
] as const;

export type PlacesView = (typeof options)[number]['view'];

interface PlacesViewTabsProps {
  selectedView: PlacesView;
  onSelect: (view: PlacesView) => void;
}

export function PlacesViewTabs({ selectedView, onSelect }: PlacesViewTabsProps): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-full bg-subtle px-1">
      {options.map(({ view, label, icon }) => {
        const isSelected = view === selectedView;
        const color = isSelected ? 'foreground' : 'subtle-foreground';
        const surfaceClass = isSelected ? 'border-outline bg-card' : 'border-subtle bg-subtle';
        return (
          <Pressable
            key={view}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(view)}
            className="py-1 active:opacity-70"
          >
            <View
              className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${surfaceClass}`}
            >
              <Icon name={icon} size={16} color={color} />
              <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
