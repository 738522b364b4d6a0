import type { ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { floatingShadow } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

const DEFAULT_DURATION_MS = 4000;
/** Keeps toasts above the tab bar and above a screen's or sheet's bottom button. */
const BOTTOM_OFFSET = 76;

const toneIcons = {
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
} as const;

interface ToastOptions {
  tone?: keyof typeof toneIcons;
  description?: string;
  /** Pressing the action also dismisses the toast. */
  action?: { label: string; onPress: () => void };
  durationMs?: number;
  /** For a screen whose form a toast at the bottom would cover. */
  position?: 'top-center';
}

function ToastCard({
  message,
  tone = 'info',
  description,
  action,
}: ToastOptions & { message: string }): ReactNode {
  return (
    <View
      className="mx-gutter min-h-12 flex-row items-center gap-2.5 rounded-row border border-subtle-foreground bg-primary px-4"
      style={floatingShadow}
    >
      <Icon name={toneIcons[tone]} color="primary-foreground" />
      <View accessible role="alert" className="flex-1 py-3">
        <Text variant="label" color="primary-foreground">
          {message}
        </Text>
        {description ? (
          <Text variant="secondary" color="primary-foreground">
            {description}
          </Text>
        ) : null}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <Text variant="label" color="primary-foreground" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Shows `message` and announces it to screen readers. */
export function showToast(message: string, options: ToastOptions = {}): void {
  const { action, description, durationMs = DEFAULT_DURATION_MS } = options;
  const dismissingAction = action && {
    label: action.label,
    onPress: (): void => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  // The keyboard would cover a toast at the bottom.
  const position = Keyboard.isVisible() ? 'top-center' : options.position;
  const toastId: string | number = toast.custom(
    <ToastCard {...options} message={message} action={dismissingAction} />,
    { duration: durationMs, position },
  );
  AccessibilityInfo.announceForAccessibility(description ? `${message} ${description}` : message);
}

export function dismissToasts(): void {
  toast.dismiss();
}

/** Toasts appear at the bottom, because nothing may cover the video player. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="bottom-center"
      offset={insets.bottom + BOTTOM_OFFSET}
      gap={8}
      // The iOS overlay is modal for VoiceOver, which could then reach nothing but the toast.
      fullWindowOverlay={false}
    />
  );
}
