import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '@/shared/api/errorMessages';
import type { GeocodeResponse, GeocodeResult, Plan } from '@/shared/api/types';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { CategoryTile } from '@/shared/ui/CategoryIcon';
import { FieldError } from '@/shared/ui/FieldError';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

import { useAddPlace } from './useAddPlace';

interface ResultRowProps {
  result: GeocodeResult;
  isInPlan: boolean;
  isAdding: boolean;
  onPress: () => void;
}

function ResultRow({ result, isInPlan, isAdding, onPress }: ResultRowProps): ReactNode {
  const { colors } = useTheme();
  const icon = isInPlan ? (
    <Icon name="checkmark-circle" size={26} color="positive" />
  ) : (
    <Icon name="add-circle-outline" size={26} />
  );
  return (
    <ListRow
      title={result.name}
      subtitle={isInPlan ? 'Already in this plan' : result.address}
      leading={<CategoryTile category={result.category} />}
      trailing={isAdding ? <ActivityIndicator aria-label="Adding" color={colors.brand} /> : icon}
      hasDivider
      onPress={onPress}
    />
  );
}

interface AddressResultsProps {
  response: GeocodeResponse;
  plan: Plan;
  day: number | undefined;
}

export function AddressResults({ response, plan, day }: AddressResultsProps): ReactNode {
  const navigation = useNavigation();
  const { mutate, isPending, variables, error } = useAddPlace(plan, day);

  function addResult(result: GeocodeResult): void {
    if (!isPending) mutate(result, { onSuccess: () => navigation.goBack() });
  }

  return (
    <View className="px-gutter">
      <FieldError message={error ? getErrorMessage(error) : undefined} />
      {response.results.map((result) => (
        <ResultRow
          key={result.place?.id ?? result.token}
          result={result}
          isInPlan={plan.items.some((item) => item.placeId === result.place?.id)}
          isAdding={isPending && variables === result}
          onPress={() => addResult(result)}
        />
      ))}
      <Text variant="secondary" className="mt-2.5">
        {response.attribution}
      </Text>
    </View>
  );
}
