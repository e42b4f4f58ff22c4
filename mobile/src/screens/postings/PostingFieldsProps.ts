import type { PostingContent, PostingFormValues } from '@engawa/core';
import type { Control } from 'react-hook-form';

export interface PostingFieldsProps {
  control: Control<PostingFormValues, unknown, PostingContent>;
}
