import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/shared/theme/ThemeProvider';
import type { ColorToken } from '@/shared/theme/tokens';
import { fontFamilies, textStyles, type TextVariant } from '@/shared/theme/typography';

const defaultColors: Partial<Record<TextVariant, ColorToken>> = {
  secondary: 'subtle-foreground',
  timestamp: 'subtle-foreground',
  overline: 'brand',
};

// Kana, Han and Hangul fall back to the system font, whose glyphs are larger than the serif's.
const CJK_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]/;
const CJK_SERIF_SCALE = 0.8;

function getFontSize(variant: TextVariant, content: ReactNode): number {
  const { fontFamily, fontSize } = textStyles[variant];
  const usesFallbackFont =
    fontFamily === fontFamilies.serif && typeof content === 'string' && CJK_PATTERN.test(content);
  return usesFallbackFont ? Math.round(fontSize * CJK_SERIF_SCALE) : fontSize;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = {
    ...textStyles[variant],
    fontSize: getFontSize(variant, props.children),
    color: colors[color ?? defaultColors[variant] ?? 'foreground'],
  };
  // As in both platforms' own type scales, text that is already large grows less.
  const maxFontSizeMultiplier = variantStyle.fontSize > 24 ? 1.5 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[variantStyle, style]}
      {...props}
    />
  );
}

/** The italic, brand-coloured words inside a `display` headline. */
export function Emphasis({ children }: { children: string }): ReactNode {
  return (
    <Text variant="display" color="brand" style={{ fontFamily: fontFamilies.serifItalic }}>
      {children}
    </Text>
  );
}
