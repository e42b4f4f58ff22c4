import { type StatusCounts, sumStatusCounts } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineIcon } from '../../components/InlineIcon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

export function PostingApplicationCount({ statusCounts }: { statusCounts: StatusCounts }): ReactElement {
  const { t } = useTranslation();
  const newCount = statusCounts.submitted;
  return (
    <Row gap="sm" isWrapping>
      <InlineIcon name="people-outline" size={16} color="muted" />
      <Text variant="caption" color="muted">
        {t('applications.company.applicationCount', { count: sumStatusCounts(statusCounts) })}
      </Text>
      {newCount > 0 && (
        <Text variant="caption" weight="medium" color="accent">
          {t('applications.company.newCount', { newCount })}
        </Text>
      )}
    </Row>
  );
}
