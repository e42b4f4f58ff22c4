import type { LocalizedText } from './localizedText';

interface DemoQuestion {
  text: LocalizedText;
  characterLimit: number;
}

export const QUESTIONS = {
  effort: {
    text: ['What did you work hardest on as a student?', '学生時代に最も力を入れたことを教えてください。'],
    characterLimit: 400,
  },
  motivation: {
    text: ['Why do you want to join us?', '当社を志望する理由を教えてください。'],
    characterLimit: 400,
  },
  selfPr: { text: ['Tell us about yourself (self-PR).', '自己PRをしてください。'], characterLimit: 400 },
  studies: {
    text: ['What are you studying?', '学業で取り組んでいる内容を教えてください。'],
    characterLimit: 250,
  },
  hobbies: { text: ['What are your hobbies?', '趣味・特技を教えてください。'], characterLimit: 120 },
  river: {
    text: ['Tell us about a river that you know.', 'あなたの身近な川について教えてください。'],
    characterLimit: 200,
  },
  soup: {
    text: ['Which soup would you make, and for whom?', '誰のために、どんなスープをつくりたいですか。'],
    characterLimit: 300,
  },
} satisfies Record<string, DemoQuestion>;

export type QuestionId = keyof typeof QUESTIONS;
