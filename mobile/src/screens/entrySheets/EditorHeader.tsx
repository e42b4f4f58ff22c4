import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DraftStatus } from '../drafts/DraftStatus';
import { getSheetTitle } from './getSheetTitle';
import type { StepProps } from './StepProps';

export function EditorHeader({ control, source }: Pick<StepProps, 'control' | 'source'>): ReactElement {
  const { t } = useTranslation();
  const title = useWatch({ control, name: 'title' });
  return (
    <ScreenHeader title={getSheetTitle(t, title)} headerRight={<DraftStatus draftKey={source.draftKey} />} />
  );
}
