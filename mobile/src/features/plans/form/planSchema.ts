import { z } from 'zod';

import { MAX_PLAN_DAYS } from '@/shared/api/limits';

import { countDatedDays } from '../list/planSchedule';

export const MAX_TITLE_LENGTH = 40;

/** Counts code points, as the server does. `title.length` would count an emoji twice. */
export function getTitleLength(title: string): number {
  return [...title.trim()].length;
}

export const planSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, 'Give your plan a title.')
      .refine(
        (title) => getTitleLength(title) <= MAX_TITLE_LENGTH,
        `Use ${MAX_TITLE_LENGTH} characters or fewer.`,
      ),
    startDate: z.iso.date().nullable(),
    endDate: z.iso.date().nullable(),
    dayCount: z.int().min(0).max(MAX_PLAN_DAYS),
  })
  .refine((dates) => (countDatedDays(dates) ?? 1) >= 1, {
    path: ['endDate'],
    error: 'The end date must be on or after the start date.',
  })
  .refine((dates) => (countDatedDays(dates) ?? 1) <= MAX_PLAN_DAYS, {
    path: ['endDate'],
    error: `A trip can last up to ${MAX_PLAN_DAYS} days.`,
  });

export type PlanValues = z.infer<typeof planSchema>;
