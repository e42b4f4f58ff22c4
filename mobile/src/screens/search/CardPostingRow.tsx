import type { PostingSummary } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { EmploymentTypeTag } from '../postings/EmploymentTypeTag';

/** At normal text size. The tag wraps below a title that would otherwise be narrower. */
const MIN_TITLE_WIDTH = 100;

export function CardPostingRow({ posting }: { posting: PostingSummary }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      onPress={() => navigation.navigate('PostingDetail', { postingId: posting.id })}
      style={styles.row}
    >
      <Text
        variant="label"
        numberOfLines={2}
        style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
      >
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
  title: { flexGrow: 1, flexShrink: 1 },
}));
