import { useWindowDimensions } from 'react-native';

/** YouTube's minimum for an embedded player. */
const MIN_PLAYER_HEIGHT = 200;

export function usePlayerHeight(): number {
  return Math.max(Math.round((useWindowDimensions().width * 9) / 16), MIN_PLAYER_HEIGHT);
}
