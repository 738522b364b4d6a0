import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { RootScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/shared/api/errorMessages';
import { MAX_QUERY_LENGTH } from '@/shared/api/limits';
import type { Plan } from '@/shared/api/types';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';
import { Headline } from '@/shared/ui/Headline';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { Screen } from '@/shared/ui/Screen';
import { SearchField } from '@/shared/ui/SearchField';
import { TextButton } from '@/shared/ui/TextButton';
import { TopBar } from '@/shared/ui/TopBar';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import { AddressResults } from './AddressResults';
import { useAddressSearch } from './useAddressSearch';
import { PlanLoader } from '../detail/PlanLoader';
import { FormSkeleton } from '../FormSkeleton';

function AddPlace({
  plan,
  navigation,
  route,
}: RootScreenProps<'AddPlace'> & { plan: Plan }): ReactNode {
  const { day } = route.params;
  const [text, setText] = useState('');
  // Fixed at mount, so that a change to the plan does not restart the search.
  const [origin] = useState(plan.items.at(-1)?.place);
  const search = useAddressSearch(text, origin);
  const paddingBottom = useBottomPadding();

  const hasNoResults = search.status === 'loaded' && search.results.length === 0;
  const dropPinAction = {
    label: 'Drop a pin',
    icon: 'location-outline',
    onPress: (): void => navigation.navigate('DropPin', { ...route.params, name: text.trim() }),
  } as const;
  return (
    <Screen>
      <TopBar>
        <View className="pr-3.5">{!hasNoResults && <TextButton {...dropPinAction} />}</View>
      </TopBar>
      <View className="gap-3 px-gutter pb-2">
        <Headline overline={day ? `Day ${day}` : undefined} title="Add a" emphasis="place" />
        <SearchField
          label="Name or address"
          placeholder="Name or address"
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom }}
      >
        {search.status === 'idle' && (
          <EmptyState
            title="Not in any video?"
            message="Look up your hotel, the airport or a friend’s tip by name or address."
            sceneNames={['noodleTable', 'seasideCafe', 'hillsideVillage']}
          />
        )}
        {search.status === 'loading' && (
          <View className="px-gutter">
            <RowsSkeleton label="Searching" />
          </View>
        )}
        {search.status === 'failed' && (
          <ErrorState
            title="Couldn’t search"
            message={getErrorMessage(search.error)}
            onRetry={search.refetch}
          />
        )}
        {hasNoResults && (
          <EmptyState
            title="No places found"
            message="Check the spelling, or mark the place on the map yourself."
            sceneNames={['teaTerraces', 'craterSunrise', 'palaceAutumn']}
            action={dropPinAction}
          />
        )}
        {search.status === 'loaded' && !hasNoResults && (
          <AddressResults response={search} plan={plan} day={day} />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

export function AddPlaceScreen(props: RootScreenProps<'AddPlace'>): ReactNode {
  return (
    <PlanLoader planId={props.route.params.planId} skeleton={<FormSkeleton />}>
      {({ plan }) => <AddPlace {...props} plan={plan} />}
    </PlanLoader>
  );
}
