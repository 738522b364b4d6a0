import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/shared/api/useApi';

export function useRequestCode(): UseMutationResult<unknown, Error, { email: string }> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.POST('/auth/request-code', { body }) });
}
