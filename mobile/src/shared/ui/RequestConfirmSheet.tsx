import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';

import { getErrorMessage } from '@/shared/api/errorMessages';

import { ConfirmSheet } from './ConfirmSheet';

type ConfirmSheetProps = ComponentProps<typeof ConfirmSheet>;

interface RequestConfirmSheetProps extends Omit<ConfirmSheetProps, 'isSubmitting' | 'error'> {
  onConfirm: () => Promise<void>;
  /** Returns the user's text for a rejection of `onConfirm`. */
  formatError?: (error: Error) => string;
}

/** A confirmation that shows progress while `onConfirm` is pending, and its error if it rejects. */
export function RequestConfirmSheet({
  onConfirm,
  formatError = getErrorMessage,
  ...props
}: RequestConfirmSheetProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm });
  return (
    <ConfirmSheet
      {...props}
      isSubmitting={isPending}
      error={error ? formatError(error) : undefined}
      onConfirm={() => mutate()}
    />
  );
}
