import type { ReactNode } from 'react';

import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { FocusedStatusBar } from '@/shared/ui/FocusedStatusBar';
import { SheetHost } from '@/shared/ui/SheetHost';

import type { RootParams } from './routes';

const alwaysDarkRoutes: (keyof RootParams)[] = ['CardNews', 'DayGuide', 'Slot'];

interface ScreenLayoutProps {
  routeName: keyof RootParams;
  children: ReactNode;
}

/** Gives a stack screen its own sheet host, so that its sheets share its theme and navigation. */
export function ScreenLayout({ routeName, children }: ScreenLayoutProps): ReactNode {
  const screen = <SheetHost>{children}</SheetHost>;
  if (!alwaysDarkRoutes.includes(routeName)) return screen;
  return (
    <ThemeProvider scheme="dark">
      <FocusedStatusBar style="light" />
      {screen}
    </ThemeProvider>
  );
}
