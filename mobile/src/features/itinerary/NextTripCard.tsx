import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getPlanCover } from '@/features/plans/list/planCover';
import { formatPlanDetails } from '@/features/plans/list/planDetails';
import { formatCountdown, getScheduleStatus, sortPlans } from '@/features/plans/list/planSchedule';
import type { Plan } from '@/shared/api/types';
import { usePlans } from '@/shared/sync/usePlans';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

import { getDefaultDay } from './dayGuide/getDefaultDay';
import { getDayItems } from './days';

function formatNextPlace(plan: Plan): string | undefined {
  const nextItem = getDayItems(plan, getDefaultDay(plan)).find((item) => !item.visited);
  return nextItem && `Next: ${nextItem.place.name}`;
}

/** The current or nearest upcoming trip, or nothing without one. It adds the page gutter itself. */
export function NextTripCard(): ReactNode {
  const navigation = useNavigation();
  const [plan] = sortPlans(usePlans().data ?? []);
  const countdown = plan && formatCountdown(plan);
  if (!plan || !countdown) return null;

  const isOngoing = getScheduleStatus(plan) === 'ongoing';
  const details = (isOngoing && formatNextPlace(plan)) || formatPlanDetails(plan);
  return (
    <View className="mx-gutter gap-2.5 rounded-card border border-outline bg-card p-2.5">
      <Pressable
        role="button"
        aria-label={`${isOngoing ? 'Current' : 'Next'} trip: ${plan.title}, ${countdown}, ${details}`}
        onPress={() => navigation.navigate('Plan', { planId: plan.id })}
        className="flex-row items-center gap-3 active:opacity-70"
      >
        <Picture source={getPlanCover(plan)} className="h-16 w-16 rounded-thumbnail" />
        <View className="flex-1">
          <Text variant="overline">{countdown}</Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {plan.title}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {details}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="subtle-foreground" />
      </Pressable>
      {isOngoing && (
        <Button
          label="Open day guide"
          icon="compass-outline"
          size="small"
          onPress={() => navigation.navigate('DayGuide', { planId: plan.id })}
        />
      )}
    </View>
  );
}
