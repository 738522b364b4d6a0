import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';

/** In display type, a longer title would push the places off a small screen. */
const MAX_DISPLAY_TITLE_LENGTH = 18;

interface PlanTitleProps {
  overline: string;
  title: string;
  numberOfLines?: number;
}

export function PlanTitle({ overline, title, numberOfLines }: PlanTitleProps): ReactNode {
  const variant = title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';
  return (
    <View>
      <Text variant="overline">{overline}</Text>
      <Text role="heading" variant={variant} numberOfLines={numberOfLines}>
        {title}
      </Text>
    </View>
  );
}
