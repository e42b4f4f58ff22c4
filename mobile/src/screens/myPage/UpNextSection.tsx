import type { StudentProfile } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { useUpNextItems } from '../../data/myPage/useUpNextItems';
import { FirstStepsSection } from './FirstStepsSection';
import { UpNextRow } from './UpNextRow';

const COLLAPSED_ITEM_COUNT = 4;

export function UpNextSection({ profile }: { profile: StudentProfile }): ReactElement {
  const { t } = useTranslation();
  const itemsQuery = useUpNextItems();
  const [isExpanded, setIsExpanded] = useState(false);
  const itemCount = itemsQuery.data?.length;
  if (itemCount === 0) return <FirstStepsSection profile={profile} />;

  const isCollapsed = !isExpanded && itemCount !== undefined && itemCount > COLLAPSED_ITEM_COUNT;
  return (
    <Section
      title={t('myPage.upNext.title')}
      action={
        isCollapsed
          ? { label: t('myPage.upNext.showAll', { count: itemCount }), onPress: () => setIsExpanded(true) }
          : undefined
      }
    >
      <QueryView query={itemsQuery} skeleton="row">
        {(items) => (
          <ListGroup>
            {(isCollapsed ? items.slice(0, COLLAPSED_ITEM_COUNT) : items).map((item) => (
              <UpNextRow key={`${item.kind}:${item.id}`} item={item} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
