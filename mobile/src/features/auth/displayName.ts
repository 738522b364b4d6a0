import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';

import { getData } from '@/shared/api/client';
import type { User } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';
import { countCharacters } from '@/shared/format/text';
import { useSession } from '@/shared/session/useSession';

const MIN_LENGTH = 2;
const MAX_LENGTH = 20;

function hasValidLength(displayName: string): boolean {
  const length = countCharacters(displayName);
  return length >= MIN_LENGTH && length <= MAX_LENGTH;
}

export const displayNameSchema = z.object({
  displayName: z
    .string()
    .trim()
    .refine(hasValidLength, `Use ${MIN_LENGTH} to ${MAX_LENGTH} characters.`),
});

type DisplayNameValues = z.infer<typeof displayNameSchema>;

export function useUpdateDisplayName(): UseMutationResult<User, Error, DisplayNameValues> {
  const api = useApi();
  const { setUser } = useSession();
  return useMutation({
    mutationFn: (body) => getData(api.PATCH('/me', { body })),
    onSuccess: (user) => setUser(user),
  });
}
