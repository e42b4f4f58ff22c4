import type { PostingSummary } from '@engawa/core';
import { compact } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useCatalog } from '../../i18n/useCatalog';
import { SPACING } from '../../theme/tokens';
import { EmploymentTypeTag } from './EmploymentTypeTag';
import { ExclusiveTag } from './ExclusiveTag';
import { PostingStatusTag } from './PostingStatusTag';

interface PostingCardProps {
  posting: PostingSummary;
  companyName?: string;
  onPress: () => void;
  /** An icon button for the top right corner. */
  action?: ReactNode;
  /** Shown under the tags. */
  children?: ReactNode;
}

export function PostingCard({
  posting,
  companyName,
  onPress,
  action,
  children,
}: PostingCardProps): ReactElement {
  const { t } = useTranslation();
  const { getPrefectureLabel } = useCatalog();
  const facts = compact([
    companyName,
    t(`catalog.jobType.${posting.jobType}`),
    getPrefectureLabel(posting.prefecture),
  ]);
  return (
    <View>
      <Card onPress={onPress}>
        <Column style={!!action && styles.besideAction}>
          <Text weight="medium">{posting.title}</Text>
          <Text variant="caption" color="muted">
            {facts.join(' · ')}
          </Text>
        </Column>
        <Row gap="sm" isWrapping>
          <EmploymentTypeTag employmentType={posting.employmentType} />
          {posting.exclusive && <ExclusiveTag />}
          <PostingStatusTag posting={posting} />
        </Row>
        {children}
      </Card>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  besideAction: { paddingRight: SPACING.xxl },
  action: { position: 'absolute', top: 6, right: SPACING.xs },
});
