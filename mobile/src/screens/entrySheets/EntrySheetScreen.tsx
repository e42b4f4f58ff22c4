import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraftForm } from '../../data/drafts/useDraftForm';
import type { EntrySheetSource } from '../../data/entrySheets/entrySheetDrafts';
import type { ScreenProps } from '../../navigation/rootParams';
import { AnswerStep } from './AnswerStep';
import { EntrySheetLoader } from './EntrySheetLoader';
import { ReviewStep } from './ReviewStep';

/** One question at a time, and then the review. */
function EntrySheetEditor({
  entrySheetId,
  source,
}: {
  entrySheetId: string;
  source: EntrySheetSource;
}): ReactElement {
  const { control } = useDraftForm(source);
  const questionCount = useWatch({ control, name: 'questions', compute: (questions) => questions.length });
  const [questionIndex, setQuestionIndex] = useState(questionCount > 0 ? 0 : null);
  const editorProps = { entrySheetId, source, control, onShowQuestion: setQuestionIndex };

  if (questionIndex === null || questionIndex >= questionCount) return <ReviewStep {...editorProps} />;
  return (
    <AnswerStep
      key={questionIndex}
      {...editorProps}
      questionIndex={questionIndex}
      questionCount={questionCount}
    />
  );
}

export function EntrySheetScreen({ route }: ScreenProps<'EntrySheet'>): ReactElement {
  const { entrySheetId } = route.params;
  return (
    <EntrySheetLoader entrySheetId={entrySheetId}>
      {(source) => <EntrySheetEditor key={entrySheetId} entrySheetId={entrySheetId} source={source} />}
    </EntrySheetLoader>
  );
}
