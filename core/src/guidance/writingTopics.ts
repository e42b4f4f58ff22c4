/** The questions that most entry sheets ask. `effort` is what the student worked hardest at (ガクチカ). */
export const WRITING_TOPICS = ['selfPr', 'effort', 'motivation', 'studies', 'strengths', 'hobbies'] as const;
export type WritingTopic = (typeof WRITING_TOPICS)[number];

export const USUAL_CHARACTER_LIMITS: Record<WritingTopic, number> = {
  selfPr: 400,
  effort: 400,
  motivation: 400,
  studies: 250,
  strengths: 300,
  hobbies: 120,
};

/** The first match wins: "学業で力を入れたこと" is about studies, but "学業以外で力を入れたこと" is not. */
const TOPIC_PATTERNS: [WritingTopic, RegExp][] = [
  ['strengths', /短所|弱み|weakness/],
  [
    'motivation',
    /志望(動機|理由|する|した)|応募(動機|理由|する理由|した理由)|why .*\b(join|appl|work (at|for|with|here)|us\b|company|internship)|reasons? for applying/,
  ],
  ['selfPr', /自己\s?(pr|アピール|紹介)|強み|長所|self[- ]?pr|about yourself|strength/],
  [
    'studies',
    /(学業|ゼミ|研究|専攻)(?!以外)|(?<!(outside|besides|other than) (of )?(your )?)\b(study(ing)?|studies|research|thesis|seminar)\b/,
  ],
  ['effort', /ガクチカ|力を(入れ|注い)|打ち込|(頑張|がんば)った|hardest|most effort/],
  ['hobbies', /趣味|特技|hobby|hobbies|(free|spare) time/],
];

/** Companies word the same questions in many ways. Null for a question that is none of the common ones. */
export function detectWritingTopic(questionText: string): WritingTopic | null {
  const text = questionText.normalize('NFKC').toLowerCase();
  return TOPIC_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
