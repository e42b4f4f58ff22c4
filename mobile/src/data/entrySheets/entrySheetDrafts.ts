import {
  type AnsweredQuestion,
  type EntrySheet,
  type EntrySheetFields,
  entrySheetFieldsSchema,
  type WritingTopic,
} from '@engawa/core';
import { cloneDeep, pick } from 'es-toolkit/object';
import { type DraftSource, readDraftValues, writeDraftValues } from '../drafts/draftSource';

export type EntrySheetSource = DraftSource<EntrySheetFields, EntrySheetFields>;

export function buildEntrySheetsPath(userId: string): string {
  return `studentProfiles/${userId}/entrySheets`;
}

export function buildEntrySheetDraftKey(entrySheetId: string): string {
  return `entrySheet:${entrySheetId}`;
}

/** The draft of the answers to a topic's prompts. */
export function buildPromptDraftKey(entrySheetId: string, topic: WritingTopic): string {
  return `${buildEntrySheetDraftKey(entrySheetId)}:${topic}`;
}

export function buildEntrySheetSource(userId: string, entrySheet: EntrySheet): EntrySheetSource {
  return {
    draftKey: buildEntrySheetDraftKey(entrySheet.id),
    schema: entrySheetFieldsSchema,
    savedValues: pick(entrySheet, ['title', 'companyName', 'questions']),
    autosave: {
      path: `${buildEntrySheetsPath(userId)}/${entrySheet.id}`,
      revisionField: 'revision',
      revision: entrySheet.revision,
    },
  };
}

/** Changes the sheet's draft from outside its form. An open form follows. */
export function updateQuestions(
  source: EntrySheetSource,
  editQuestions: (questions: AnsweredQuestion[]) => void,
): void {
  const values = cloneDeep(readDraftValues(source));
  editQuestions(values.questions);
  writeDraftValues(source, values);
}

export function setAnswer(source: EntrySheetSource, questionIndex: number, answer: string): void {
  updateQuestions(source, (questions) => {
    const question = questions[questionIndex];
    if (question) question.a = answer;
  });
}
