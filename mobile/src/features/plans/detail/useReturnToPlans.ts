import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes every screen above the tabs and shows Plans. */
export function useReturnToPlans(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Plans' }, { pop: true });
}
