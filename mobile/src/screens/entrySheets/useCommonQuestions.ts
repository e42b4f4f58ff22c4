import { type Question, USUAL_CHARACTER_LIMITS, WRITING_TOPICS } from '@engawa/core';
import { useTranslation } from 'react-i18next';

interface CommonQuestion {
  name: string;
  question: Question & { characterLimit: number };
}

export function useCommonQuestions(): CommonQuestion[] {
  const { t } = useTranslation();
  return WRITING_TOPICS.map((topic) => ({
    name: t(`guidance.topics.${topic}.name`),
    question: { q: t(`guidance.topics.${topic}.question`), characterLimit: USUAL_CHARACTER_LIMITS[topic] },
  }));
}
