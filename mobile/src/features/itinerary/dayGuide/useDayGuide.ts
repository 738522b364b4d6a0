import { useState } from 'react';

import type { Plan, PlanItem } from '@/shared/api/types';
import { joinDetails } from '@/shared/format/text';
import { getDistanceKm } from '@/shared/geo/distance';

import { formatDayName, getDayItems, isUsingDays, listDays, type Day } from '../days';
import { getDefaultDay } from './getDefaultDay';

interface GuideStep {
  item: PlanItem;
  number: number;
  /** The straight-line distance from the place before `item`; 0 for the day's first place. */
  distanceKm: number;
}

interface DayGuide {
  day: Day;
  selectDay: (day: Day) => void;
  overline: string;
  items: PlanItem[];
  /** The first place that is not visited. */
  nextStep: GuideStep | undefined;
  otherSteps: GuideStep[];
  /** The next day that has places. */
  nextDay: number | undefined;
}

export function useDayGuide(plan: Plan, initialDay: number | undefined): DayGuide {
  // The default is read once, so that ticking a day's last place does not switch the day.
  const [selectedDay, selectDay] = useState(() => initialDay ?? getDefaultDay(plan));
  // A split by another member moves the places of a simple list out of the unscheduled group.
  const [wasUsingDays, setWasUsingDays] = useState(isUsingDays(plan));
  if (wasUsingDays !== isUsingDays(plan)) {
    setWasUsingDays(isUsingDays(plan));
    selectDay(getDefaultDay(plan));
  }
  // Another member can shorten the trip while the guide is open.
  const day = (selectedDay ?? 0) > plan.dayCount ? getDefaultDay(plan) : selectedDay;

  const items = getDayItems(plan, day);
  const steps = items.map((item, index) => ({
    item,
    number: index + 1,
    distanceKm: getDistanceKm((items[index - 1] ?? item).place, item.place),
  }));
  const nextStep = steps.find((step) => !step.item.visited);
  const dayName = day === null ? formatDayName(day) : `Day ${day} of ${plan.dayCount}`;

  return {
    day,
    selectDay,
    overline: joinDetails('Day guide', isUsingDays(plan) && dayName),
    items,
    nextStep,
    otherSteps: steps.filter((step) => step !== nextStep),
    nextDay: listDays(plan).find(
      (other) => day !== null && other > day && getDayItems(plan, other).length > 0,
    ),
  };
}
