import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, fixedColors, MIN_TOUCH_TARGET } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import type { MapPin } from './types';

const DEFAULT_DIAMETER = 28;
const SELECTED_DIAMETER_INCREASE = 12;
/** Android clips a marker to its view, so the view includes the shadow and the badge. */
const FRAME_MARGIN = 6;
/** Keeps the badge clear of a small pin's icon. */
const MIN_BADGED_FRAME_SIZE = 50;
const boxShadow = `0 1px 4px ${applyOpacity(fixedColors.scrim, 0.35)}`;

export function PinView({ pin }: { pin: MapPin }): ReactNode {
  const { badge, color, icon, text, isSelected, size = DEFAULT_DIAMETER } = pin;
  const diameter = isSelected ? size + SELECTED_DIAMETER_INCREASE : size;
  const frameSize = Math.max(
    diameter + 2 * FRAME_MARGIN,
    badge ? MIN_BADGED_FRAME_SIZE : MIN_TOUCH_TARGET,
  );

  return (
    <View
      aria-hidden
      collapsable={false}
      className="items-center justify-center"
      style={{ width: frameSize, height: frameSize }}
    >
      <View
        className="items-center justify-center rounded-full border-2 border-white"
        style={{ width: diameter, height: diameter, backgroundColor: color, boxShadow }}
      >
        {icon ? (
          <Icon name={icon} size={Math.round(diameter * 0.46)} color="white" />
        ) : (
          <Text
            variant={diameter > 34 ? 'label' : 'caption'}
            color="white"
            allowFontScaling={false}
          >
            {text}
          </Text>
        )}
      </View>
      {badge ? (
        <View
          className="absolute right-px top-px h-4 justify-center rounded-full bg-white px-1"
          style={{ boxShadow }}
        >
          <Text variant="caption" color="scrim" allowFontScaling={false} style={{ fontSize: 10 }}>
            {badge}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
