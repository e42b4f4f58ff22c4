import {
  buildPostingFormValues,
  createPostingFormSchema,
  isWithinCharacterLimit,
  MAX_NAME_LENGTH,
  type Posting,
  postingContentSchema,
} from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createPosting, generatePostingId, updatePosting } from '../../data/postings/postingWrites';
import { useAction, useCallable } from '../../data/useAction';
import { useServices } from '../../services/useServices';
import { discardDraft } from '../../stores/draftStore';
import { requestConfirmation, showFailure, showSuccess } from '../../stores/feedbackStore';
import { buildPostingDraftKey } from './postingDraftKeys';

interface PostingActions {
  /** Publishes a draft or reopens a closed posting. An incomplete one opens its form instead. */
  publishPosting: (posting: Posting) => void;
  duplicatePosting: (posting: Posting) => void;
  confirmClose: (posting: Posting) => Promise<void>;
  confirmDelete: (posting: Posting) => Promise<void>;
}

export function usePostingActions(): PostingActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useServices();

  const statusChange = useAction(
    ({ posting, status }: { posting: Posting; status: 'open' | 'closed' }) =>
      updatePosting(backend, { postingId: posting.id, expectedStatus: posting.status, status }),
    { onSuccess: (_result, { status }) => showSuccess(t(`postings.manage.done.${status}`)) },
  );

  const duplication = useAction(
    ({ posting, copyId }: { posting: Posting; copyId: string }) => {
      const copyTitle = t('postings.manage.copyTitle', { title: posting.title });
      const title = isWithinCharacterLimit(copyTitle, MAX_NAME_LENGTH) ? copyTitle : posting.title;
      const content = postingContentSchema.parse({ ...posting, title });
      return createPosting(backend, {
        postingId: copyId,
        companyId: posting.companyId,
        status: 'draft',
        content,
      });
    },
    {
      onSuccess: () => {
        showSuccess(t('postings.manage.duplicated'));
        if (navigation.isFocused()) navigation.navigate('ManagePostings', { status: 'draft' });
      },
    },
  );

  const deletion = useCallable('deletePosting', {
    onSuccess: (_response, { postingId }) => {
      discardDraft(buildPostingDraftKey(postingId));
      showSuccess(t('postings.manage.deleted'));
    },
  });

  function publishPosting(posting: Posting): void {
    if (createPostingFormSchema('open', new Date()).safeParse(buildPostingFormValues(posting)).success) {
      statusChange.run({ posting, status: 'open' });
      return;
    }
    showFailure(t('postings.form.invalid'));
    navigation.navigate('EditPosting', { postingId: posting.id, showsPublishErrors: true });
  }

  function duplicatePosting(posting: Posting): void {
    duplication.run({ posting, copyId: generatePostingId(backend) });
  }

  async function confirmClose(posting: Posting): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('postings.manage.closeTitle'),
      message: t('postings.manage.closeMessage'),
      confirmLabel: t('postings.manage.close'),
    });
    if (isConfirmed) statusChange.run({ posting, status: 'closed' });
  }

  async function confirmDelete(posting: Posting): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('postings.manage.deleteTitle'),
      message: t('postings.manage.deleteMessage', { title: posting.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.run({ postingId: posting.id });
  }

  return { publishPosting, duplicatePosting, confirmClose, confirmDelete };
}
