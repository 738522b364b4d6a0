import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Emphasis, Text } from './Text';

interface HeadlineProps {
  overline?: string;
  title: string;
  /** Closing words of the title, in italics. */
  emphasis?: string;
  /** A control at the trailing edge. */
  action?: ReactNode;
  className?: string;
}

/** The heading of a screen. */
export function Headline({
  overline,
  title,
  emphasis,
  action,
  className = '',
}: HeadlineProps): ReactNode {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <View className="flex-1">
        {overline ? <Text variant="overline">{overline}</Text> : null}
        <Text role="heading" variant="display" numberOfLines={3}>
          {emphasis ? (
            <>
              {title} <Emphasis>{emphasis}</Emphasis>
            </>
          ) : (
            title
          )}
        </Text>
      </View>
      {action}
    </View>
  );
}
