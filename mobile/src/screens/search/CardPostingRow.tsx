import type { PostingSummary } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { EmploymentTypeTag } from '../postings/EmploymentTypeTag';

export function CardPostingRow({ posting }: { posting: PostingSummary }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('PostingDetail', { postingId: posting.id })}
      style={styles.row}
    >
      <Text variant="label" numberOfLines={2} style={styles.title}>
        {posting.title}
      </Text>
      <EmploymentTypeTag employmentType={posting.employmentType} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  // At large text sizes the tag wraps below a title that would otherwise be narrower than this.
  title: { flexGrow: 1, flexBasis: 100 },
}));
