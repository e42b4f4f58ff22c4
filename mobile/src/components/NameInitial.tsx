import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';

// Without this, most Japanese company names would share the initial 株.
const LEGAL_FORM_PREFIX = /^(株式|有限|合同)会社\s*/;

interface NameInitialProps {
  name: string;
  color: string;
  containerSize: number;
}

export function NameInitial({ name, color, containerSize }: NameInitialProps): ReactElement {
  const [initial] = name.trim().replace(LEGAL_FORM_PREFIX, '');
  // A deleted user has no name.
  if (initial === undefined) return <Icon name="person" size={containerSize * 0.5} color={color} />;
  return (
    <Text
      allowFontScaling={false}
      weight="bold"
      style={{ color, fontSize: containerSize * 0.42, lineHeight: containerSize * 0.6 }}
    >
      {initial.toUpperCase()}
    </Text>
  );
}
