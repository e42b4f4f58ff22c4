import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';

interface CardHeadingProps {
  picture: ReactElement;
  title: string;
  subtitle: string;
  tag?: ReactNode;
}

/** A company or a student at the top of a card. The tag moves below a title that leaves it no room. */
export function CardHeading({ picture, title, subtitle, tag }: CardHeadingProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {picture}
      <Column isFlexible>
        <Row isWrapping justify="space-between" style={styles.titleRow}>
          <Text variant="heading">{title}</Text>
          {tag}
        </Row>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ titleRow: { columnGap: SPACING.sm, rowGap: 2, marginBottom: 2 } });
