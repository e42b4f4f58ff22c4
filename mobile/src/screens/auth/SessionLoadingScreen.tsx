import { type ReactElement, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { SessionFailureContext } from '../../data/auth/useSession';
import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/tokens';
import { LogOutButton } from './LogOutButton';

/** Shown while a signed-in user's account loads. It needs no navigation context. */
export function SessionLoadingScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { error, retry } = use(SessionFailureContext);
  return (
    <View style={[styles.screen, { paddingTop: insets.top + 2 * SPACING.xxl }]}>
      {error ? (
        <>
          <ErrorState error={error} onRetry={retry} />
          <LogOutButton />
        </>
      ) : (
        <Skeleton shape="row" />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, paddingHorizontal: SPACING.xl, backgroundColor: colors.background },
}));
