import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A horizontally scrolling row of cards. It spans the screen and adds the page gutter itself. */
export function CardRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2.5 px-gutter"
    >
      {children}
    </ScrollView>
  );
}
