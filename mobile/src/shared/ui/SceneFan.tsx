import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { scenes, type SceneName } from '@/shared/theme/scenes';
import { floatingShadow } from '@/shared/theme/tokens';

import { Picture } from './Picture';

const MAX_FRAME_HEIGHT = 172;
const FRAME_TO_WINDOW_RATIO = 0.2;

interface FramedSceneProps {
  name: SceneName;
  height: number;
  style: ViewStyle;
}

function FramedScene({ name, height, style }: FramedSceneProps): ReactNode {
  return (
    <View
      className="rounded-thumbnail bg-white p-1.5 pb-4"
      style={{ ...floatingShadow, height, width: height * 0.75, ...style }}
    >
      <Picture source={scenes[name]} className="flex-1 rounded-lg" />
    </View>
  );
}

export interface SceneFanProps {
  /** The left, centre and right illustrations. */
  sceneNames: [SceneName, SceneName, SceneName];
}

/** Three framed illustrations that overlap in a fan. */
export function SceneFan({ sceneNames }: SceneFanProps): ReactNode {
  const height = Math.min(MAX_FRAME_HEIGHT, useWindowDimensions().height * FRAME_TO_WINDOW_RATIO);
  const sideHeight = height * 0.92;
  const [leftScene, centerScene, rightScene] = sceneNames;
  return (
    <View aria-hidden className="flex-row pb-4">
      <FramedScene
        name={leftScene}
        height={sideHeight}
        style={{ marginTop: 24, transform: [{ rotate: '-11deg' }] }}
      />
      <FramedScene
        name={centerScene}
        height={height}
        style={{ zIndex: 1, marginHorizontal: -height * 0.28 }}
      />
      <FramedScene
        name={rightScene}
        height={sideHeight}
        style={{ marginTop: 24, transform: [{ rotate: '10deg' }] }}
      />
    </View>
  );
}
