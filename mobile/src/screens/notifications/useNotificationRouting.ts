import { buildThreadUrl } from '@engawa/core';
import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { use, useEffect } from 'react';
import type { ChatRouteParams } from '../../navigation/routes/chat';
import { reportError } from '../../services/reportError';
import { useServices } from '../../services/useServices';
import { resolveConfirmation } from '../../stores/feedbackStore';

/** Opens the screen of a tapped notification, and hides the notifications of the chat that is on screen. */
export function useNotificationRouting(): void {
  const { notifier, crashReporter } = useServices();
  const navigationContainer = use(NavigationContainerRefContext);
  const linkTo = useLinkTo();

  useEffect(() => {
    notifier.setForegroundFilter((url) => {
      const route = navigationContainer?.getCurrentRoute();
      if (route?.name !== 'Chat') return true;
      return url !== buildThreadUrl((route.params as ChatRouteParams['Chat']).threadId);
    });
  }, [navigationContainer, notifier]);

  useEffect(
    () =>
      notifier.subscribeToTaps((url) => {
        // An open dialog would ask about the previous screen, above the new one.
        resolveConfirmation('dismissed');
        try {
          linkTo(url.replace('engawa://', '/'));
        } catch (error) {
          // A link for the other role, or from a newer server, has no route. The app opens as usual.
          reportError(crashReporter, error);
        }
      }),
    [crashReporter, linkTo, notifier],
  );
}
