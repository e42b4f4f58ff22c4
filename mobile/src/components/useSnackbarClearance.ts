import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useId } from 'react';
import { removeBottomBar, setBottomBarHeight } from '../stores/bottomBarStore';

/** Keeps the snackbar `height` above the bottom inset, except while another screen covers the caller's. */
export function useSnackbarClearance(height: number): void {
  const navigation = use(NavigationContext);
  const barId = useId();
  useEffect(() => {
    const addBar = (): void => setBottomBarHeight(barId, height);
    const removeBar = (): void => removeBottomBar(barId);
    if (navigation?.isFocused() ?? true) addBar();
    const cleanups = [
      navigation?.addListener('focus', addBar),
      navigation?.addListener('blur', removeBar),
      removeBar,
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp?.());
  }, [navigation, barId, height]);
}
