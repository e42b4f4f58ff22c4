import {
  composeDraft,
  detectWritingTopic,
  EMPTY_PROMPT_ANSWERS,
  listAnswerWarnings,
  USUAL_CHARACTER_LIMITS,
  WRITING_TOPICS,
} from '@engawa/core';
import { mapValues } from 'es-toolkit/object';
import { guidance as en } from '../../i18n/en/guidance';
import { guidance as ja } from '../../i18n/ja/guidance';

const COMPANY_NAMES = {
  expectedNames: ['Minamo Labs'],
  knownNames: ['Shiori Books', 'こもれび食品株式会社', 'Line', '株式会社ライン'],
};

describe.each(Object.entries({ en, ja }))('the texts in %s', (_language, { topics }) => {
  it.each(WRITING_TOPICS)('have an example of %s that raises no warning', (topic) => {
    const example = composeDraft(mapValues(EMPTY_PROMPT_ANSWERS, (_, name) => topics[topic][name].example));

    const warnings = listAnswerWarnings(
      { a: example, characterLimit: USUAL_CHARACTER_LIMITS[topic] },
      COMPANY_NAMES,
    );

    expect(warnings).toEqual([]);
  });

  it.each(WRITING_TOPICS)('have a question that is detected as %s', (topic) => {
    expect(detectWritingTopic(topics[topic].question)).toBe(topic);
  });
});
