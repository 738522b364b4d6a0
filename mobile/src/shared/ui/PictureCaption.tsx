import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, fixedColors } from '@/shared/theme/tokens';

const FADE_HEIGHT = 72;
/** Gives white text a contrast of 4.5:1 even over a white image. */
const MIN_TEXT_SCRIM_OPACITY = 0.58;

function getScrimColor(opacity: number): string {
  return applyOpacity(fixedColors.scrim, opacity);
}

interface PictureCaptionProps {
  className: string;
  children: ReactNode;
}

/** White text at the bottom of a `Picture`, on a scrim that grows with the text. */
export function PictureCaption({ className, children }: PictureCaptionProps): ReactNode {
  return (
    <View className="mt-auto shrink">
      <LinearGradient
        colors={[getScrimColor(0), getScrimColor(0.2), getScrimColor(MIN_TEXT_SCRIM_OPACITY)]}
        style={{ height: FADE_HEIGHT, marginTop: -FADE_HEIGHT }}
      />
      <LinearGradient
        colors={[getScrimColor(MIN_TEXT_SCRIM_OPACITY), getScrimColor(0.82)]}
        style={StyleSheet.absoluteFill}
      />
      <View className={`shrink ${className}`}>{children}</View>
    </View>
  );
}
