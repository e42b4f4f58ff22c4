import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * For an overlay above the navigator, while it is mounted: calls `onDismiss` on Android's back button, and
 * when its screen loses the focus. A notification or a link would otherwise open its screen underneath.
 */
export function useOverlayDismissal(onDismiss: () => void): void {
  // Undefined for an overlay that belongs to no screen.
  const navigation = use(NavigationContext);
  const dismissOverlay = useEffectEvent(() => onDismiss());

  useEffect(() => navigation?.addListener('blur', () => dismissOverlay()), [navigation]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
