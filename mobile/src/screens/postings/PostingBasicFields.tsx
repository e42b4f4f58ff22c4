import { MAX_NAME_LENGTH, MAX_POSTING_DESCRIPTION_LENGTH } from '@engawa/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/FormSelectField';
import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useCatalog } from '../../i18n/useCatalog';
import type { PostingFieldsProps } from './PostingFieldsProps';

export function PostingBasicFields({ control }: PostingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('postings.field.title')}
        placeholder={t('postings.form.titleExample')}
        characterLimit={MAX_NAME_LENGTH}
      />
      <FormSelectField
        control={control}
        name="employmentType"
        label={t('postings.field.employmentType')}
        options={catalog.employmentTypeOptions}
      />
      <FormSelectField
        control={control}
        name="jobType"
        label={t('postings.field.jobType')}
        options={catalog.jobTypeOptions}
      />
      <FormSelectField
        control={control}
        name="prefecture"
        label={t('postings.field.location')}
        options={catalog.prefectureOptions}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('postings.form.description')}
        hint={t('postings.form.descriptionHint')}
        characterLimit={MAX_POSTING_DESCRIPTION_LENGTH}
        isMultiline
      />
      <ListGroup>
        <Controller
          control={control}
          name="isRemote"
          render={({ field }) => (
            <SwitchRow title={t('postings.form.remote')} value={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="exclusive"
          render={({ field }) => (
            <SwitchRow
              title={t('postings.form.exclusive')}
              subtitle={t('postings.form.exclusiveHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListGroup>
    </>
  );
}
