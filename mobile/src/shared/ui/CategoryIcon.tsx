import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Category } from '@/shared/api/types';
import { categoryIcons } from '@/shared/format/labels';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { applyOpacity, categoryColors } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface CategoryProps {
  category: Category;
}

export function CategoryIcon({
  category,
  size = 13,
}: CategoryProps & { size?: number }): ReactNode {
  const { categoryTints } = useTheme();
  return <Icon name={categoryIcons[category]} size={size} tint={categoryTints[category]} />;
}

/** The category's icon on a tinted square, at the start of a row. */
export function CategoryTile({ category }: CategoryProps): ReactNode {
  const { categoryTints } = useTheme();
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-thumbnail"
      style={{ backgroundColor: applyOpacity(categoryTints[category], 0.14) }}
    >
      <CategoryIcon category={category} size={18} />
    </View>
  );
}

/** A place's number in its category's colour, as on its map pin. */
export function CategoryNumber({
  category,
  number,
}: CategoryProps & { number: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="h-[26px] min-w-[26px] items-center justify-center rounded-full px-1"
      style={{ backgroundColor: categoryColors[category] }}
    >
      <Text variant="caption" color="white" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}
