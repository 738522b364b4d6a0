import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlacesMap } from '@/features/places/PlacesMap';
import type { MapPin } from '@/platform/map/types';
import type { LatLng } from '@/shared/geo/coordinates';
import { MIN_TOUCH_TARGET, palettes, radii } from '@/shared/theme/tokens';
import { BackButton } from '@/shared/ui/BackButton';

const pinAppearance = {
  id: 'new',
  label: 'Your pin',
  icon: 'location',
  color: palettes.light.brand,
  isSelected: true,
} satisfies Partial<MapPin>;

interface PinMapProps {
  fittedPoints: LatLng[];
  point: LatLng | null;
  onChange: (point: LatLng) => void;
}

/** A map whose one pin moves to each tap. It extends under the rounded panel that follows it. */
export function PinMap({ fittedPoints, point, onChange }: PinMapProps): ReactNode {
  const { top } = useSafeAreaInsets();

  function movePin(newPoint: LatLng): void {
    Keyboard.dismiss();
    onChange(newPoint);
  }

  return (
    <View className="flex-1" style={{ marginBottom: -radii.sheet }}>
      <PlacesMap
        label="Map for the pin"
        pins={point ? [{ ...pinAppearance, ...point }] : []}
        fittedPoints={fittedPoints}
        insets={{ top: top + MIN_TOUCH_TARGET, bottom: radii.sheet }}
        hasLocateButton={false}
        onPress={movePin}
      />
      <View className="absolute left-3.5" style={{ top: top + 4 }}>
        <BackButton variant="floating" />
      </View>
    </View>
  );
}
