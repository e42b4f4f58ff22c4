import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../mobile/src/i18n/i18n';
import { ThemeProvider } from '../../mobile/src/theme/ThemeProvider';

function DesignSystemProviders({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

/** Renders `element` with the theme, translations and sheet host, and without services or navigation. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: DesignSystemProviders });
}
