import type { LocalizedText } from './localizedText';

export const UNIVERSITIES = {
  seiran: ['Seiran University', '青嵐大学'],
  hokuyo: ['Hokuyo Institute', '北陽工科大学'],
  nanpu: ['Nanpu College', '南風大学'],
  tomoe: ['Tomoe Tech', '巴工業大学'],
  kamogawa: ['Kamogawa University', '鴨川学院大学'],
  aoba: ['Aobadai University', '青葉台大学'],
  naniwa: ['Naniwa City University', 'なにわ市立大学'],
  setouchi: ['Shimanami University', 'しまなみ大学'],
} satisfies Record<string, LocalizedText>;

export const FACULTIES = {
  economics: ['Economics', '経済学部'],
  business: ['Business', '経営学部'],
  law: ['Law', '法学部'],
  literature: ['Literature', '文学部'],
  languages: ['Foreign Languages', '外国語学部'],
  sociology: ['Sociology', '社会学部'],
  education: ['Education', '教育学部'],
  design: ['Design', 'デザイン学部'],
  engineering: ['Engineering', '工学部'],
  informatics: ['Informatics', '情報学部'],
  science: ['Science', '理学部'],
  agriculture: ['Agriculture', '農学部'],
} satisfies Record<string, LocalizedText>;

export const HIGH_SCHOOLS: LocalizedText[] = [
  ['Wakabadai High School', '若葉台高等学校'],
  ['Kitahara High School', '北原高等学校'],
  ['Asanagi Gakuen High School', '朝凪学園高等学校'],
  ['Momijino High School', '紅葉野高等学校'],
];

export const PART_TIME_JOBS: { employer: LocalizedText; position: LocalizedText }[] = [
  {
    employer: ['Kogane Bakery', 'こがねベーカリー'],
    position: ['Shop assistant (part-time)', '販売スタッフ（アルバイト）'],
  },
  { employer: ['Tsubasa Study Room', 'つばさ学習室'], position: ['Tutor (part-time)', '講師（アルバイト）'] },
  {
    employer: ['Marufuku Mart', 'まるふくマート'],
    position: ['Cashier (part-time)', 'レジ担当（アルバイト）'],
  },
];

export const DRIVING_LICENCE: LocalizedText = ['Driver’s licence', '普通自動車第一種運転免許'];

export const CERTIFICATES: LocalizedText[] = [
  ['TOEIC L&R 720', 'TOEIC Listening & Reading Test 720点'],
  ['Bookkeeping, Grade 3', '日本商工会議所簿記検定試験3級'],
  ['IT Passport', 'ITパスポート試験'],
  ['EIKEN Grade 2', '実用英語技能検定2級'],
];

export const STREET_ADDRESS: LocalizedText = ['2-8-1 Sakuradai, Midori City', '緑市桜台2-8-1'];

export const MOTIVATION: LocalizedText = [
  'I want to work close to the people who use what I make, and to keep improving it from what they tell me.',
  '使う人の近くで働き、その声をもとに改善を重ねられる仕事がしたいと考え、志望しました。',
];
