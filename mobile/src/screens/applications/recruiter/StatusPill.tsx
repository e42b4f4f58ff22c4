import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import type { ToneName } from '../../../theme/colors';
import { RADIUS } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

interface StatusPillProps {
  label: string;
  tone: ToneName;
  isLoading: boolean;
  hasChevron: boolean;
}

/** Hidden from screen readers: the picker around it has the label and the value. */
export function StatusPill({ label, tone, isLoading, hasChevron }: StatusPillProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="xs" aria-hidden style={[styles.pill, { backgroundColor: colors.tones[tone].background }]}>
      <Text variant="caption" weight="medium" color={tone}>
        {label}
      </Text>
      {isLoading ? (
        <Spinner color={tone} />
      ) : (
        hasChevron && <Icon name="chevron-down" size={14} color={tone} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A pill of 32 in a touch target of 44.
  pill: { minHeight: 32, marginVertical: 6, paddingHorizontal: 10, borderRadius: RADIUS.tag },
});
