import { act } from '@testing-library/react-native';
import { useId, useImperativeHandle, useLayoutEffect } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { ArticleWebViewProps } from '@/platform/articleWebView/types';
import type { DatePickerProps } from '@/platform/datePicker/types';
import type { MapViewProps } from '@/platform/map/types';
import type { VideoPlayerProps } from '@/platform/videoPlayer/types';

import { device } from './environment';

function useRegisteredProps<Props>(registry: Map<string, Props>, props: Props): void {
  const id = useId();
  useLayoutEffect(() => void registry.set(id, props));
  useLayoutEffect(() => () => void registry.delete(id), [registry, id]);
}

function getNewestProps<Props>(registry: Map<string, Props>, componentName: string): Props {
  const props = [...registry.values()].at(-1);
  if (!props) throw new Error(`No ${componentName} is mounted.`);
  return props;
}

function MapView({ ref, ...props }: MapViewProps) {
  useRegisteredProps(device.maps, props);
  useImperativeHandle(ref, () => ({ fitPoints: (points) => void device.cameraFits.push(points) }));
  return (
    <View aria-label={props.label}>
      {props.pins.map(({ id, label, text, isSelected }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={label}
          aria-selected={isSelected}
          onPress={() => props.onPinPress?.(id)}
        >
          <Text>{text}</Text>
        </Pressable>
      ))}
    </View>
  );
}

function VideoPlayer({ ref, ...props }: VideoPlayerProps) {
  useRegisteredProps(device.players, props);
  useImperativeHandle(ref, () => ({
    seekTo(seconds) {
      device.seeks.push(seconds);
      props.onTimeChange(seconds);
    },
  }));
  return <View aria-label="Video player" />;
}

function DatePicker(props: DatePickerProps) {
  useRegisteredProps(device.datePickers, props);
  return null;
}

function ArticleWebView(props: ArticleWebViewProps) {
  useRegisteredProps(device.webViews, props);
  return <View aria-label={props.title} />;
}

export const standIns = { ArticleWebView, DatePicker, MapView, VideoPlayer };

export const getMap = () => getNewestProps(device.maps, 'MapView');
export const getPlayer = () => getNewestProps(device.players, 'VideoPlayer');
export const getWebView = () => getNewestProps(device.webViews, 'ArticleWebView');
export const getDatePicker = () => getNewestProps(device.datePickers, 'DatePicker');

export async function pickDate(date: string): Promise<void> {
  await act(() => getDatePicker().onSelect(date));
}
