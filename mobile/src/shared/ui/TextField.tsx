import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/shared/theme/ThemeProvider';
import { fontFamilies } from '@/shared/theme/typography';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends Omit<InputProps, 'style' | 'className'> {
  label: string;
  /** Keeps `label` for screen readers only, where the icon and placeholder identify the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
  /** A control or counter at the trailing edge. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves clear of the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;

  const validBorderClass = isFocused ? 'border-foreground' : 'border-outline';
  const borderClass = error ? 'border-destructive' : validBorderClass;
  const radiusClass = inputProps.multiline ? 'rounded-card' : 'rounded-full';
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text aria-hidden variant="overline" color="subtle-foreground">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2.5 border bg-card pl-[18px] pr-1 ${borderClass} ${radiusClass}`}
      >
        {icon && <Icon name={icon} size={19} color="subtle-foreground" />}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={2}
          keyboardAppearance={scheme}
          placeholderTextColor={colors['subtle-foreground']}
          cursorColor={colors.brand}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: inputProps.multiline ? 92 : 50,
            paddingVertical: 12,
            paddingRight: accessory ? 0 : 14,
            textAlignVertical: inputProps.multiline ? 'top' : 'center',
            outlineStyle: 'solid',
            outlineWidth: 0,
            color: colors.foreground,
            fontFamily: fontFamilies.sans,
            fontSize: 16,
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  );
}
