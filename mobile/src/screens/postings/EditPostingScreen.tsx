import { buildPostingFormValues } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { updatePosting } from '../../data/postings/postingWrites';
import { usePosting } from '../../data/postings/usePosting';
import type { ScreenProps } from '../../navigation/rootParams';
import { useServices } from '../../services/useServices';
import { buildPostingDraftKey } from './postingDraftKeys';
import { PostingForm } from './PostingForm';

export function EditPostingScreen({ route }: ScreenProps<'EditPosting'>): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { postingId, showsPublishErrors } = route.params;
  const postingQuery = usePosting(postingId);
  const posting = postingQuery.data;
  const title = t('postings.form.editTitle');
  if (!posting) {
    return (
      <Screen title={title}>
        <QueryView query={postingQuery} skeleton="detail">
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <PostingForm
      title={title}
      draftKey={buildPostingDraftKey(postingId)}
      savedValues={buildPostingFormValues(posting)}
      savedStatus={posting.status}
      showsPublishErrors={showsPublishErrors}
      savePosting={(status, content) =>
        updatePosting(backend, { postingId, expectedStatus: posting.status, status, content })
      }
    />
  );
}
