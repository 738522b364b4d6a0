import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { isInKorea } from '@/features/places/mapLinks';
import type { RootScreenProps } from '@/navigation/routes';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { TopBar } from '@/shared/ui/TopBar';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

const MAX_SHORT_NAME_LENGTH = 14;

// Sized to be read from the front seat of a taxi.
const nameStyle = { fontSize: 40, lineHeight: 52 };
const longNameStyle = { fontSize: 30, lineHeight: 40 };
const detailStyle = { fontSize: 26, lineHeight: 37 };

export function DriverCardScreen({ route }: RootScreenProps<'DriverCard'>): ReactNode {
  const { place } = route.params;
  const name = place.localName || place.name;
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <TopBar />
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
        <View className="grow gap-3 px-gutter">
          <Text variant="overline">Show to driver</Text>
          <View className="grow overflow-hidden rounded-sheet border border-outline bg-card">
            <View className="bg-brand-subtle px-5 py-4">
              {isInKorea(place) && (
                <Text variant="rowTitle" color="brand" style={detailStyle}>
                  이곳으로 가 주세요
                </Text>
              )}
              <Text color="brand">Please take me here</Text>
            </View>
            <View className="grow justify-center gap-5 p-5">
              <View className="gap-1">
                <Text
                  selectable
                  role="heading"
                  variant="rowTitle"
                  lineBreakStrategyIOS="hangul-word"
                  style={name.length > MAX_SHORT_NAME_LENGTH ? longNameStyle : nameStyle}
                >
                  {name}
                </Text>
                {place.localName !== '' && (
                  <Text variant="cardTitle" color="subtle-foreground">
                    {place.name}
                  </Text>
                )}
              </View>
              <View className="h-px bg-outline" />
              <Text selectable lineBreakStrategyIOS="hangul-word" style={detailStyle}>
                {place.address || `${place.lat.toFixed(5)}, ${place.lng.toFixed(5)}`}
              </Text>
            </View>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
