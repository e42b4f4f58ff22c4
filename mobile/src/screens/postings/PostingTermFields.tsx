import { isRequiredPostingTerm, MAX_POSTING_TERM_LENGTH, POSTING_TERMS } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import type { PostingFieldsProps } from './PostingFieldsProps';

export function PostingTermFields({ control }: PostingFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('postings.field.terms')} description={t('postings.form.termsHint')}>
      {POSTING_TERMS.map((term) => (
        <FormTextField
          key={term}
          control={control}
          name={`terms.${term}`}
          label={t(`postings.term.${term}`)}
          placeholder={t(`postings.termExample.${term}`)}
          characterLimit={MAX_POSTING_TERM_LENGTH}
          isOptional={!isRequiredPostingTerm(term)}
          isMultiline
          style={styles.input}
        />
      ))}
    </Section>
  );
}

// Most terms take one line, and the input grows for those that take more.
const styles = StyleSheet.create({ input: { minHeight: 48 } });
