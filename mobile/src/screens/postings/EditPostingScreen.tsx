import { buildPostingFormValues } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/LoadingScreen';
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
  if (!posting) return <LoadingScreen title={title} query={postingQuery} />;
  return (
    <PostingForm
      title={title}
      draftKey={buildPostingDraftKey(postingId)}
      savedValues={buildPostingFormValues(posting)}
      savedStatus={posting.status}
      showsPublishErrors={showsPublishErrors}
      savePosting={(status, content, baseValues) =>
        updatePosting(backend, {
          postingId,
          expectedStatus: posting.status,
          status,
          edit: { content, baseValues },
        })
      }
    />
  );
}
