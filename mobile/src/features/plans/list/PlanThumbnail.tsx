import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/shared/theme/ThemeProvider';
import { applyOpacity } from '@/shared/theme/tokens';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

import { hashPlanId, type CoveredPlan } from './planCover';

/** A square of `cover`, or of the title's initial for a plan without one. */
export function PlanThumbnail({ plan, cover, size }: CoveredPlan & { size: number }): ReactNode {
  const { categoryTints, colors } = useTheme();
  const style = { width: size, height: size };
  if (cover) return <Picture source={cover} className="rounded-thumbnail" style={style} />;

  const [initial = ''] = plan.title;
  const tints = Object.values(categoryTints);
  const tint = tints[hashPlanId(plan.id) % tints.length] ?? colors.brand;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-thumbnail"
      style={{ ...style, backgroundColor: applyOpacity(tint, 0.24) }}
    >
      <Text variant={size > 60 ? 'display' : 'title'} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
