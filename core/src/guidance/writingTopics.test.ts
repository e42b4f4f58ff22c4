import { describe, expect, it } from 'vitest';
import { detectWritingTopic } from './writingTopics';

describe('detectWritingTopic', () => {
  it.each([
    ['自己ＰＲをお書きください', 'selfPr'],
    ['あなたの強みを教えてください', 'selfPr'],
    ['ガクチカ', 'effort'],
    ['学業以外で力を注いだことは何ですか', 'effort'],
    ['What did you work hardest at outside your studies?', 'effort'],
    ['学業で力を入れたことは何ですか', 'studies'],
    ['Describe your research.', 'studies'],
    ['志望動機', 'motivation'],
    ['研究職を志望する理由', 'motivation'],
    ['Why are you applying to Minamo Labs?', 'motivation'],
    ['あなたの強みと弱みは？', 'strengths'],
    ['How do you spend your free time?', 'hobbies'],
  ])('classifies %s as %s', (questionText, expectedTopic) => {
    expect(detectWritingTopic(questionText)).toBe(expectedTopic);
  });

  it.each(['Tell us about a river that you know.', '10年後の夢を教えてください', ''])(
    'returns null for %j',
    (questionText) => {
      expect(detectWritingTopic(questionText)).toBeNull();
    },
  );
});
