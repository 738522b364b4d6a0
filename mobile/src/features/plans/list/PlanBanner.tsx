import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatDateRange, type DateRange } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { applyOpacity, fixedColors } from '@/shared/theme/tokens';
import { Badge } from '@/shared/ui/Badge';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

import type { PlanCover } from './planCover';
import { formatTripLength } from './planSchedule';

const SCRIM_COLORS = [
  applyOpacity(fixedColors.scrim, 0),
  applyOpacity(fixedColors.scrim, 0.66),
  applyOpacity(fixedColors.scrim, 0.85),
] as const;

export function useBannerHeight(): number {
  return Math.round(useWindowDimensions().height / 4);
}

interface PlanBannerProps {
  title: string;
  dates: DateRange;
  cover: PlanCover | undefined;
  badge?: string | null;
}

/** A plan's title and dates over its cover. */
export function PlanBanner({ title, dates, cover, badge }: PlanBannerProps): ReactNode {
  const minHeight = useBannerHeight();
  return (
    <Picture source={cover} style={{ minHeight }}>
      {badge ? <Badge label={badge} className="ml-3 mt-3" /> : null}
      {/* The gradient grows with the text, so a two-line title keeps its contrast. */}
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={[0, 0.42, 1]}
        style={{ marginTop: 'auto', paddingTop: 44, paddingHorizontal: 16, paddingBottom: 12 }}
      >
        <Text variant="overline" color="white">
          {joinDetails(formatDateRange(dates.startDate, dates.endDate), formatTripLength(dates))}
        </Text>
        <Text variant="title" color="white" numberOfLines={2}>
          {title}
        </Text>
      </LinearGradient>
    </Picture>
  );
}
