import type { ReactElement } from 'react';
import { Text } from './Text';

/** Explains the button below it. */
export function FooterNote({ message }: { message: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" align="center" aria-live="polite">
      {message}
    </Text>
  );
}
