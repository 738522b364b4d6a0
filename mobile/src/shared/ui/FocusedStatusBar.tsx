import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Sets the status bar's `style` only while the screen is focused, since covered screens stay mounted. */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }): ReactNode {
  return useIsFocused() && <StatusBar style={style} />;
}
