import { DomainError } from '@engawa/core';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { renderComponent } from '../../../test/components/renderComponent';
import { setIsOnline } from '../../../test/support/mocks/netInfo';
import { useMaxBottomBarHeight } from '../stores/bottomBarStore';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { Text } from './Text';

const Stack = createNativeStackNavigator();

function renderPushedScreen(element: ReactElement) {
  renderComponent(
    <NavigationContainer initialState={{ index: 1, routes: [{ name: 'Previous' }, { name: 'Current' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous">{() => <Text>Previous screen</Text>}</Stack.Screen>
        <Stack.Screen name="Current">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

function renderScreenWithFooter(footerHeight: number) {
  renderPushedScreen(<Screen footer={<Text>Save</Text>}>{null}</Screen>);
  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: footerHeight } } });
}

function readSnackbarClearance() {
  return renderHook(useMaxBottomBarHeight).result.current;
}

describe('Screen', () => {
  beforeEach(() => {
    setIsOnline(true);
  });

  it('returns to the previous screen on Back', () => {
    renderPushedScreen(<Screen title="Posting">{null}</Screen>);

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.queryByText('Posting')).toBeNull();
    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('calls onBack instead of navigating', () => {
    const onBack = jest.fn();
    renderPushedScreen(
      <Screen title="Posting" onBack={onBack}>
        {null}
      </Screen>,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(onBack).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Posting')).toBeOnTheScreen();
  });

  it('keeps the snackbar above its footer', () => {
    renderScreenWithFooter(140);

    expect(readSnackbarClearance()).toBe(140);
  });

  it('releases the clearance of its footer when it closes', () => {
    renderScreenWithFooter(140);

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(readSnackbarClearance()).toBe(0);
  });

  it('has no Back button in the tab variant', () => {
    renderPushedScreen(
      <Screen variant="tab" title="Search">
        {null}
      </Screen>,
    );

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('shows the offline banner and keeps the content while offline', () => {
    setIsOnline(false);

    renderPushedScreen(
      <Screen>
        <Text>Saved content</Text>
      </Screen>,
    );

    expect(screen.getByText("You're offline. Showing what was saved.")).toBeOnTheScreen();
    expect(screen.getByText('Saved content')).toBeOnTheScreen();
  });

  it('returns to the previous screen from a not_found error', () => {
    renderPushedScreen(
      <Screen title="Posting">
        <ErrorState error={new DomainError('not_found')} onRetry={jest.fn()} />
      </Screen>,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Go back' }));

    expect(screen.queryByText('Posting')).toBeNull();
  });
});
