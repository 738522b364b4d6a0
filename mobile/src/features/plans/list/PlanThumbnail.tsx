import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

import type { CoveredPlan } from './planCover';

/** A square of `cover`, or of the title's initial for a plan without one. */
export function PlanThumbnail({ plan, cover, size }: CoveredPlan & { size: number }): ReactNode {
  const style = { width: size, height: size };
  if (cover) return <Picture source={cover} className="rounded-thumbnail" style={style} />;

  const [initial = ''] = plan.title;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-thumbnail bg-brand-subtle"
      style={style}
    >
      <Text variant={size > 60 ? 'display' : 'title'} color="brand" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
