import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Category } from '@/shared/api/types';
import { categories, categoryIcons, categoryLabels } from '@/shared/format/labels';
import { OfflineBanner } from '@/shared/sync/OfflineBanner';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { applyOpacity } from '@/shared/theme/tokens';
import { BackButton } from '@/shared/ui/BackButton';
import { Chip, ChipRow } from '@/shared/ui/Chip';
import { Text } from '@/shared/ui/Text';

interface SpotsHeaderProps {
  selectedCategory: Category | undefined;
  onSelectCategory: (category: Category | undefined) => void;
}

export function SpotsHeader({ selectedCategory, onSelectCategory }: SpotsHeaderProps): ReactNode {
  const { colors, categoryTints } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      {/* Keeps the title legible over the map's labels. */}
      <LinearGradient
        colors={[
          colors.background,
          applyOpacity(colors.background, 0.9),
          applyOpacity(colors.background, 0),
        ]}
        locations={[0, 0.66, 1]}
        style={StyleSheet.absoluteFill}
      />
      <OfflineBanner />
      <View className="flex-row items-center gap-2 px-[18px] pb-1 pt-2">
        <BackButton variant="floating" />
        <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
          Popular right now
        </Text>
      </View>
      <ChipRow label="Category">
        <Chip
          label="All"
          isSelected={selectedCategory === undefined}
          onPress={() => onSelectCategory(undefined)}
        />
        {categories.map((category) => (
          <Chip
            key={category}
            label={categoryLabels[category]}
            icon={categoryIcons[category]}
            iconTint={categoryTints[category]}
            isSelected={category === selectedCategory}
            onPress={() => onSelectCategory(category)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
