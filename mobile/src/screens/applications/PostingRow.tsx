import type { ApplicationOverview } from '@engawa/core';
import type { ReactElement } from 'react';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { StoredCompanyLogo } from '../media/StoredCompanyLogo';

export type PostingLabels = Pick<
  ApplicationOverview,
  'postingTitle' | 'companyId' | 'companyName' | 'companyLogoKey'
>;

/** The posting that an application is for. */
export function PostingRow({
  postingTitle,
  companyId,
  companyName,
  companyLogoKey,
}: PostingLabels): ReactElement {
  return (
    <Row gap="md">
      <StoredCompanyLogo companyId={companyId} name={companyName} logoKey={companyLogoKey} size={44} />
      <Column isFlexible>
        <Text weight="bold">{postingTitle}</Text>
        <Text variant="caption" color="muted">
          {companyName}
        </Text>
      </Column>
    </Row>
  );
}
