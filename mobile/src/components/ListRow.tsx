import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Column';
import { Icon, type GlyphName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: GlyphName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress` and is not destructive; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

/** Has no horizontal padding: ListGroup, Sheet or Screen supplies it. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const hasChevron = trailing === undefined && onPress !== undefined && !isDestructive;
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? <IconTile icon={icon} color={isDestructive ? 'danger' : 'accent'} /> : leading}
      <Row isFlexible isWrapping gap="sm">
        <Column style={styles.texts}>
          <Text weight="medium" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          )}
        </Column>
        {hasChevron && <Icon name="chevron-forward" size={16} color="muted" />}
        {trailing}
      </Row>
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 10 },
  // Wide trailing content wraps below the texts instead of narrowing them past this basis.
  texts: { flexGrow: 1, flexBasis: '55%' },
});
