import { USUAL_CHARACTER_LIMITS } from '@engawa/core';
import type { ReactElement } from 'react';
import { readDraftValues } from '../../data/drafts/draftSource';
import { buildPromptDraftKey, setAnswer } from '../../data/entrySheets/entrySheetDrafts';
import type { ScreenProps } from '../../navigation/rootParams';
import { EntrySheetLoader } from '../entrySheets/EntrySheetLoader';
import { GuidedDraft } from './GuidedDraft';

export function GuidedAnswerScreen({ route }: ScreenProps<'GuidedAnswer'>): ReactElement {
  const { entrySheetId, questionIndex, topic } = route.params;
  return (
    <EntrySheetLoader entrySheetId={entrySheetId}>
      {(source) => {
        const question = readDraftValues(source).questions[questionIndex];
        return (
          <GuidedDraft
            topic={topic}
            draftKey={buildPromptDraftKey(entrySheetId, topic)}
            characterLimit={question?.characterLimit ?? USUAL_CHARACTER_LIMITS[topic]}
            currentText={question?.a ?? ''}
            onUseDraft={(draft) => setAnswer(source, questionIndex, draft)}
          />
        );
      }}
    </EntrySheetLoader>
  );
}
