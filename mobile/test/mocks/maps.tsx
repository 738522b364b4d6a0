import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const animateToRegion = jest.fn();

export const Marker = View;

export function Polyline(props: ViewProps) {
  return <View testID="route" {...props} />;
}

/** Replaces react-native-maps, which has no mock. Tests fire its events on the rendered views. */
export default function MapView({ ref, ...props }: ViewProps & { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="map" {...props} />;
}
