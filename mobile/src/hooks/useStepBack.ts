import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isEnabled`, the back button and gesture go to the previous step instead of closing the screen. */
export function useStepBack(isEnabled: boolean, showPreviousStep: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') showPreviousStep();
    else navigation.dispatch(action);
  });
}
