import { getStatusCounts, sumStatusCounts } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useApplicationCounts } from '../../data/applications/useApplicationCounts';
import { useRecruiterSession } from '../../data/auth/useSession';
import { usePostingsByStatus } from '../../data/postings/useCompanyPostings';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/rootParams';
import { useDraftStore } from '../../stores/draftStore';
import { PostingActionSheet } from './PostingActionSheet';
import { PostingApplicationCount } from './PostingApplicationCount';
import { PostingCard } from './PostingCard';
import { NEW_POSTING_DRAFT_KEY } from './postingDraftKeys';

const SEGMENTS = ['open', 'draft', 'closed'] as const;

export function ManagePostingsScreen({ route, navigation }: ScreenProps<'ManagePostings'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // A deep link can carry any text as `status`.
  const status = SEGMENTS.find((segment) => segment === route.params?.status) ?? 'open';
  const list = usePostingsByStatus(useRecruiterSession().companyId, status);
  const counts = useApplicationCounts().data;
  const hasUnsavedPosting = useDraftStore(({ drafts }) => NEW_POSTING_DRAFT_KEY in drafts);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function openNewPosting(): void {
    navigation.navigate('NewPosting');
  }

  const header = (
    <>
      <SegmentedControl
        value={status}
        onChange={(nextStatus) => navigation.setParams({ status: nextStatus })}
        options={SEGMENTS.map((value) => ({ value, label: t(`postings.manage.segment.${value}`) }))}
      />
      {hasUnsavedPosting && (
        <Notice
          tone="accent"
          icon="create-outline"
          message={t('postings.manage.unsavedPosting')}
          action={{ label: t('postings.manage.resume'), onPress: openNewPosting }}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('postings.manage.title')}
      isScrollable={false}
      footer={<Button icon="add" label={t('postings.manage.create')} onPress={openNewPosting} />}
    >
      <PagedList
        list={list}
        header={header}
        keyExtractor={(posting) => posting.id}
        renderItem={(posting) => (
          <PostingCard
            posting={posting}
            onPress={() => navigation.navigate('EditPosting', { postingId: posting.id })}
            action={
              <IconButton
                icon="ellipsis-horizontal"
                iconSize={20}
                label={t('postings.manage.actions', { title: posting.title })}
                isDisabled={!isOnline}
                onPress={() => setSelectedId(posting.id)}
              />
            }
          >
            {counts !== undefined && status !== 'draft' && (
              <PostingApplicationCount statusCounts={getStatusCounts(counts, posting.id)} />
            )}
          </PostingCard>
        )}
        skeleton="card"
        empty={
          <EmptyState
            icon="briefcase"
            title={t(`postings.manage.empty.${status}`)}
            message={t(`postings.manage.emptyHint.${status}`)}
          />
        }
      />
      <PostingActionSheet
        posting={list.items?.find((posting) => posting.id === selectedId)}
        hasApplications={
          selectedId !== null && sumStatusCounts(getStatusCounts(counts ?? null, selectedId)) > 0
        }
        onClose={() => setSelectedId(null)}
      />
    </Screen>
  );
}
