import { type AnsweredQuestion, countCharacters, listReusableAnswers } from '@engawa/core';
import { uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useEntrySheetList, useEntrySheets } from '../../data/entrySheets/useEntrySheets';
import { useSelfPrDraft } from '../../data/resume/useSelfPrDraft';
import { getSheetTitle } from '../entrySheets/getSheetTitle';
import { confirmReplacement } from './confirmReplacement';

interface ReuseAnswerSheetProps {
  /** The question to answer, with its present answer. */
  question: AnsweredQuestion;
  onSelect: (answer: string) => void;
  onClose: () => void;
}

export function ReuseAnswerSheet({ question, onSelect, onClose }: ReuseAnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const firstPage = useEntrySheetList().items;
  // The first page is on the device, so it shows offline and while the rest loads.
  const entrySheets = uniqBy([...(firstPage ?? []), ...(useEntrySheets().data ?? [])], ({ id }) => id);
  const { selfPr } = useSelfPrDraft();
  const resumeAsSheet = {
    title: t('guidance.reuse.resume'),
    questions: [{ q: t('guidance.topics.selfPr.name'), a: selfPr, characterLimit: null }],
  };
  const answers = listReusableAnswers([...entrySheets, resumeAsSheet], question);

  async function selectAnswer(answer: string): Promise<void> {
    onClose();
    if (await confirmReplacement(t, question.a)) onSelect(answer);
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('guidance.reuse.label')}>
      {answers.length === 0 && <Text color="muted">{t('guidance.reuse.empty')}</Text>}
      {answers.map(({ q, a, sheetTitle }) => (
        <Card key={a} onPress={() => void selectAnswer(a)}>
          <Column gap="xs">
            <Text weight="medium" numberOfLines={2}>
              {q}
            </Text>
            <Text variant="label" weight="regular" numberOfLines={3}>
              {a}
            </Text>
            <Text variant="caption" color="muted">
              {t('guidance.reuse.source', {
                sheetTitle: getSheetTitle(t, sheetTitle),
                count: countCharacters(a),
              })}
            </Text>
          </Column>
        </Card>
      ))}
    </Sheet>
  );
}
