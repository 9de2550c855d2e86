import { StackActions, useNavigation } from '@react-navigation/native';
import type { ScreenRoute } from '../../types/navigation';

/**
 * Returns a function that closes the calling screen, or replaces it with
 * `nextRoute`. `goBack` would close whichever screen is on top by then.
 */
export function useCloseScreen() {
  const navigation = useNavigation();

  return function closeScreen(nextRoute: ScreenRoute | void): void {
    const action = nextRoute
      ? StackActions.replace(nextRoute.name, nextRoute.params)
      : StackActions.pop();
    navigation.dispatch(state => ({ ...action, target: state.key }));
  };
}
