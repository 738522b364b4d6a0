import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatDateRange } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

import type { PlanCover } from './planCover';
import { formatTripLength, type PlanDates } from './planSchedule';

export function useBannerHeight(): number {
  return Math.round(useWindowDimensions().height / 4);
}

interface PlanBannerProps {
  title: string;
  dates: PlanDates;
  cover: PlanCover | undefined;
  badge?: string | null;
}

/** A plan's title and dates over its cover. */
export function PlanBanner({ title, dates, cover, badge }: PlanBannerProps): ReactNode {
  const minHeight = useBannerHeight();
  return (
    <Picture source={cover} overlay="scrim" className="gap-4 p-3" style={{ minHeight }}>
      {badge ? <Badge label={badge} /> : null}
      <View className="mt-auto px-1">
        <Text variant="overline" color="white">
          {joinDetails(formatDateRange(dates.startDate, dates.endDate), formatTripLength(dates))}
        </Text>
        <Text variant="title" color="white" numberOfLines={2}>
          {title}
        </Text>
      </View>
    </Picture>
  );
}
