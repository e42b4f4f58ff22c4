import { buildEmptyPostingFormValues } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createPosting, generatePostingId } from '../../data/postings/postingWrites';
import { useServices } from '../../services/useServices';
import { OwnCompanyLoader } from '../companies/OwnCompanyLoader';
import { NEW_POSTING_DRAFT_KEY } from './postingDraftKeys';
import { PostingForm } from './PostingForm';

export function NewPostingScreen(): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const [postingId] = useState(() => generatePostingId(backend));
  const title = t('postings.manage.create');
  return (
    <OwnCompanyLoader title={title}>
      {(company) => (
        <PostingForm
          title={title}
          draftKey={NEW_POSTING_DRAFT_KEY}
          savedValues={buildEmptyPostingFormValues(company.prefecture)}
          savedStatus="draft"
          savePosting={(status, content) =>
            createPosting(backend, { postingId, companyId: company.id, status, content })
          }
        />
      )}
    </OwnCompanyLoader>
  );
}
