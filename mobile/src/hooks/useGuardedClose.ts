import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDiscardGuard } from './useDiscardGuard';

/** Guards a form as `useDiscardGuard` does, and returns the function that closes it once it is saved. */
export function useGuardedClose(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  useDiscardGuard(hasUnsavedChanges && !isClosing);

  // Closes after the render that lifts the guard, and not at all if the user has already left.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
