import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '@/shared/theme/ThemeProvider';
import type { ColorToken } from '@/shared/theme/tokens';
import { fontFamilies, textStyles, type TextVariant } from '@/shared/theme/typography';

const defaultColors: Partial<Record<TextVariant, ColorToken>> = {
  secondary: 'subtle-foreground',
  timestamp: 'subtle-foreground',
  overline: 'brand',
};

const CJK_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]/;
const CJK_HEADLINE_SCALE = 0.8;

/**
 * Kana, Han and Hangul fall back to the system's sans-serif font, whose glyphs are larger than the
 * serif's. A headline that contains them is smaller, and its Latin letters and digits are sans-serif.
 */
function getVariantStyle(
  variant: TextVariant,
  content: ReactNode,
): TextStyle & { fontSize: number } {
  const style = textStyles[variant];
  const hasCjk = typeof content === 'string' && CJK_PATTERN.test(content);
  if (style.fontFamily !== fontFamilies.serif || !hasCjk) return style;
  const fontSize = Math.round(style.fontSize * CJK_HEADLINE_SCALE);
  return { ...style, fontFamily: fontFamilies.sansMedium, fontSize };
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = {
    ...getVariantStyle(variant, props.children),
    color: colors[color ?? defaultColors[variant] ?? 'foreground'],
  };
  // As in both platforms' own type scales, text that is already large grows less.
  const maxFontSizeMultiplier = variantStyle.fontSize > 24 ? 1.5 : 2;
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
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
