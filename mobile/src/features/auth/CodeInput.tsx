import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { Text } from '@/shared/ui/Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  isDisabled: boolean;
  onChange: (code: string) => void;
}

/** One text input drawn as six cells, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, hasError, isDisabled, onChange }: CodeInputProps): ReactNode {
  const blurredBorderClass = hasError ? 'border-destructive' : 'border-outline';
  const surfaceClass = isDisabled ? 'bg-subtle' : 'bg-card';
  return (
    <CodeField
      aria-label="Sign-in code"
      autoFocus
      autoComplete="one-time-code"
      inputMode="numeric"
      cellCount={CODE_LENGTH}
      // A length limit would truncate a pasted "123 456" before its space is removed.
      maxLength={undefined}
      editable={!isDisabled}
      value={code}
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      rootStyle={{ gap: 8 }}
      textInputStyle={{ color: 'transparent' }}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          className={`min-h-[60px] flex-1 items-center justify-center rounded-row border ${surfaceClass} ${isFocused && !isDisabled ? 'border-foreground' : blurredBorderClass}`}
        >
          <Text variant="title">{symbol}</Text>
        </View>
      )}
    />
  );
}
