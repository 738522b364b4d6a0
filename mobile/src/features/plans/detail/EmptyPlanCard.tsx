import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { scenes } from '@/shared/theme/scenes';
import { Button } from '@/shared/ui/Button';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

const PICTURE_TO_WINDOW_RATIO = 0.26;

/** A compact empty state, because `EmptyState` would put its action out of view below the map. */
export function EmptyPlanCard(): ReactNode {
  const navigation = useNavigation();
  const minHeight = useWindowDimensions().height * PICTURE_TO_WINDOW_RATIO;
  return (
    <>
      <Picture
        source={scenes.bridgeDusk}
        overlay="scrim"
        className="mb-1 justify-end rounded-card px-4 py-3"
        style={{ minHeight }}
      >
        <Text role="heading" variant="title" color="white">
          No places yet
        </Text>
        <Text color="white">Add places from any travel video.</Text>
      </Picture>
      <Button
        label="Find videos"
        icon="search"
        onPress={() => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })}
      />
    </>
  );
}
