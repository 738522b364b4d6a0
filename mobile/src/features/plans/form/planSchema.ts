import { z } from 'zod';

import { MAX_PLAN_DAYS, MAX_TITLE_LENGTH } from '@/shared/api/limits';
import { countDatedDays } from '@/shared/format/dates';
import { countCharacters } from '@/shared/format/text';

export const planSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, 'Give your plan a title.')
      .refine(
        (title) => countCharacters(title) <= MAX_TITLE_LENGTH,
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
