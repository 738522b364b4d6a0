import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getDayItems, isUsingDays } from '@/features/itinerary/days';
import type { Plan } from '@/shared/api/types';
import { Button } from '@/shared/ui/Button';

import { EmptyPlanCard } from './EmptyPlanCard';

export function PlanFooter({ plan, day }: { plan: Plan; day: number | undefined }): ReactNode {
  const navigation = useNavigation();
  const params = { planId: plan.id, day };
  const items = day === undefined ? plan.items : getDayItems(plan, day);
  return (
    <View className="gap-2 px-gutter pt-1.5">
      {plan.items.length === 0 && <EmptyPlanCard />}
      <Button
        label="Add a place by address"
        icon="search"
        variant="secondary"
        onPress={() => navigation.navigate('AddPlace', params)}
      />
      {isUsingDays(plan) && items.length > 0 && (
        <Button
          label="Start day guide"
          icon="compass-outline"
          onPress={() => navigation.navigate('DayGuide', params)}
        />
      )}
    </View>
  );
}
