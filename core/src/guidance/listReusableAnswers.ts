import { partition, uniqBy } from 'es-toolkit/array';
import type { AnsweredQuestion, EntrySheetContent } from '../entrySheets';
import { detectWritingTopic } from './writingTopics';

export interface ReusableAnswer extends AnsweredQuestion {
  sheetTitle: string;
}

/** Each distinct answer in `entrySheets` except the present one, with those to a similar question first. */
export function listReusableAnswers(
  entrySheets: EntrySheetContent[],
  question: AnsweredQuestion,
): ReusableAnswer[] {
  const topic = detectWritingTopic(question.q);
  const answers = entrySheets
    .flatMap(({ title, questions }) => questions.map((answer) => ({ ...answer, sheetTitle: title })))
    .filter(({ a }) => a.trim() !== '' && a !== question.a);
  const isSimilar = ({ q }: ReusableAnswer): boolean =>
    q === question.q || (topic !== null && detectWritingTopic(q) === topic);
  return uniqBy(partition(answers, isSimilar).flat(), ({ a }) => a);
}
