import type { ReactElement } from 'react';
import { TYPOGRAPHY } from '../theme/tokens';
import { InlineIcon } from './InlineIcon';
import { Row } from './Row';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      <InlineIcon name="alert-circle" size={16} lineHeight={TYPOGRAPHY.caption.lineHeight} color="danger" />
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}
