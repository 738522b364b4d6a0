import type { MapPin } from '@/platform/map/types';

const MAX_DETAILED_PIN_COUNT = 30;
const DOT_SIZE = 10;

/** Returns `pins` as plain dots if so many would cover one another on a small map. */
export function simplifyPins(pins: MapPin[]): MapPin[] {
  if (pins.length <= MAX_DETAILED_PIN_COUNT) return pins;
  return pins.map((pin) =>
    pin.isSelected ? pin : { ...pin, size: DOT_SIZE, text: undefined, icon: undefined },
  );
}
