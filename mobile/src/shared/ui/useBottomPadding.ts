import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BOTTOM_GAP = 16;

/** Returns the padding that keeps the end of a screen or sheet clear of the home bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + BOTTOM_GAP;
}
