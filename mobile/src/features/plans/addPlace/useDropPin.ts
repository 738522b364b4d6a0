import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { z } from 'zod';

import type { RootScreenProps } from '@/navigation/routes';
import { MAX_PLACE_NAME_LENGTH } from '@/shared/api/limits';
import type { Plan } from '@/shared/api/types';
import { useDiscardGuard } from '@/shared/ui/useDiscardGuard';

import { useAddPlace } from './useAddPlace';

/** This screen, and the address search that opened it. */
const SCREEN_COUNT = 2;

const pointSchema = z.object(
  { lat: z.number(), lng: z.number() },
  'Tap the map to drop the pin first.',
);
const pinSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give this place a name.')
    .max(MAX_PLACE_NAME_LENGTH, `Use ${MAX_PLACE_NAME_LENGTH} characters or fewer.`),
  point: pointSchema.nullable().pipe(pointSchema),
});

interface DropPin {
  control: Control<z.input<typeof pinSchema>, unknown, z.output<typeof pinSchema>>;
  isAdding: boolean;
  error: Error | null;
  discardSheet: ReactNode;
  submitForm: () => void;
}

export function useDropPin(plan: Plan, { navigation, route }: RootScreenProps<'DropPin'>): DropPin {
  const { mutate, isPending, error } = useAddPlace(plan, route.params.day);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(pinSchema),
    defaultValues: { name: route.params.name ?? '', point: null },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  function returnToPlan(): void {
    allowLeaving();
    navigation.pop(SCREEN_COUNT);
  }

  const submitForm = handleSubmit(({ name, point }) => {
    mutate({ name, ...point }, { onSuccess: returnToPlan });
  });
  return { control, isAdding: isPending, error, discardSheet, submitForm };
}
