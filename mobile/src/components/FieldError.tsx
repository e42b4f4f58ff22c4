import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}
