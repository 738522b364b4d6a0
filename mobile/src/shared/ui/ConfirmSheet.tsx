import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { dismissToasts } from './toast';

interface ConfirmSheetProps {
  title: string;
  /** Names what is lost or changed. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isSubmitting?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Details below `message`. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isSubmitting,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  // A toast from an earlier action would cover the confirm button.
  useEffect(() => dismissToasts(), []);

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="gap-3">
        <Text color="subtle-foreground">{message}</Text>
        {children}
        <FieldError message={error} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isSubmitting}
          onPress={onConfirm}
          className="mt-2"
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
