import type { Posting } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { EmploymentTypeTag } from './EmploymentTypeTag';
import { ExclusiveTag } from './ExclusiveTag';
import { PostingCompanyRow } from './PostingCompanyRow';
import { PostingFacts } from './PostingFacts';
import { PostingTerms } from './PostingTerms';

export function PostingDetails({ posting }: { posting: Posting }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="sm">
        <Row gap="sm" isWrapping>
          <EmploymentTypeTag employmentType={posting.employmentType} />
          {posting.exclusive && <ExclusiveTag />}
        </Row>
        <Text variant="title" role="heading">
          {posting.title}
        </Text>
        <PostingCompanyRow companyId={posting.companyId} />
        <PostingFacts posting={posting} />
      </Column>
      {posting.description !== '' && (
        <Section title={t('postings.field.description')}>
          <Text selectable>{posting.description}</Text>
        </Section>
      )}
      {posting.exclusive && (
        <Notice tone="offer" icon="sparkles" message={t('postings.detail.exclusiveNote')} />
      )}
      {posting.questions.length > 0 && (
        <Section title={t('postings.field.questions')}>
          <ListGroup>
            {posting.questions.map(({ q, characterLimit: limit }, index) => (
              <ListRow
                key={index}
                title={q}
                subtitle={limit === null ? undefined : t('postings.detail.characterLimit', { limit })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <PostingTerms terms={posting.terms} />
    </>
  );
}
