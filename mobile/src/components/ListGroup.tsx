import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { createStyleHook } from '../theme/createStyleHook';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';

export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false} style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { paddingHorizontal: SPACING.lg, paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.border },
}));
