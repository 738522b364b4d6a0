import { Image, type ImageContentFit, type ImageContentPosition } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/shared/theme/ThemeProvider';
import { applyOpacity } from '@/shared/theme/tokens';

import { Icon, type IconName } from './Icon';

// YouTube's only guaranteed thumbnail is 4:3, with black bars above and below the 16:9 frame.
const LETTERBOXED_SUFFIX = '/hqdefault.jpg';
const letterboxCrop = { top: '-16.7%', bottom: '-16.7%' } as const;

interface PictureProps {
  /** A URL or a bundled asset. */
  source: string | number | null | undefined;
  /** Omit it for a decorative image. */
  altText?: string;
  /** `scrim` darkens the lower part for white text; `fade` blends it into the page. */
  overlay?: 'scrim' | 'fade';
  placeholderIcon?: IconName;
  contentFit?: ImageContentFit;
  contentPosition?: ImageContentPosition;
  className?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An image over a tinted placeholder, which stays visible if `source` is absent or fails to load. */
export function Picture({
  source,
  altText = '',
  overlay,
  placeholderIcon = 'image-outline',
  contentFit,
  contentPosition,
  className = '',
  style,
  children,
}: PictureProps): ReactNode {
  const { colors } = useTheme();
  // The icon stays clear of the text on a scrim.
  const placeholderHeightClass = overlay === 'scrim' ? 'h-3/5' : 'h-full';
  return (
    <View className={`overflow-hidden bg-brand-subtle ${className}`} style={style}>
      <View
        className={`absolute inset-x-0 top-0 items-center justify-center ${placeholderHeightClass}`}
      >
        <Icon name={placeholderIcon} size={26} color="brand" />
      </View>
      {source ? (
        <Image
          source={source}
          recyclingKey={String(source)}
          accessible={altText !== ''}
          accessibilityLabel={altText}
          contentFit={contentFit}
          contentPosition={contentPosition}
          style={[
            StyleSheet.absoluteFill,
            String(source).endsWith(LETTERBOXED_SUFFIX) && letterboxCrop,
          ]}
        />
      ) : null}
      {overlay === 'scrim' && (
        <LinearGradient
          colors={[
            applyOpacity(colors.scrim, 0),
            applyOpacity(colors.scrim, 0.55),
            applyOpacity(colors.scrim, 0.85),
          ]}
          locations={[0.35, 0.68, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {overlay === 'fade' && (
        <LinearGradient
          colors={[applyOpacity(colors.background, 0), colors.background]}
          locations={[0.82, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
