import type { EmploymentType, PostingTerm } from '@engawa/core';
import type { LocalizedText } from './localizedText';

const NO_CHANGE: LocalizedText = ['No change', '変更なし'];
const NONE: LocalizedText = ['None', 'なし'];
const NO_SMOKING: LocalizedText = ['No smoking indoors', '屋内禁煙'];

const HOURLY_TERMS = {
  pay: ['¥{amount} an hour', '時給{amount}円'],
  fixedOvertime: NONE,
  holidays: ['By shift, with time off for exams', 'シフト制（試験期間の休みは相談できます）'],
  probation: NONE,
  renewal: [
    'Renewable, depending on your studies and our workload; no upper limit',
    '更新あり（学業の状況と業務量により判断、上限なし）',
  ],
  dutyChanges: NO_CHANGE,
  workplaceChanges: NO_CHANGE,
  insurance: ['Workers’ accident insurance', '労災保険'],
  smokingPolicy: NO_SMOKING,
} as const;

/** `{amount}` stands for the posting's `payYen`. */
export const POSTING_TERMS_BY_TYPE: Record<EmploymentType, Record<PostingTerm, LocalizedText>> = {
  full_time: {
    pay: ['¥{amount} a month', '月給{amount}円'],
    fixedOvertime: ['None: all overtime is paid separately', 'なし（残業代は全額別途支給）'],
    hours: ['9:00 to 18:00, with a 60-minute break', '9:00〜18:00（休憩60分）'],
    holidays: [
      'Two days a week; 123 days a year, plus paid leave',
      '完全週休2日制、年間休日123日、年次有給休暇',
    ],
    contractTerm: ['Permanent', '期間の定めなし'],
    probation: ['3 months, on the same terms', '3か月（条件の変更なし）'],
    renewal: ['Not applicable', '該当なし'],
    dutyChanges: [
      'Any of the company’s work, after talking with you',
      '会社の定める業務（本人と相談のうえ決定）',
    ],
    workplaceChanges: [
      'Any of the company’s sites, only with your consent',
      '会社の定める事業所（本人の同意がある場合のみ）',
    ],
    insurance: [
      'Health, pension, employment and workers’ accident insurance',
      '健康保険、厚生年金、雇用保険、労災保険',
    ],
    smokingPolicy: NO_SMOKING,
  },
  long_intern: {
    ...HOURLY_TERMS,
    hours: ['From 2 days a week, between 10:00 and 18:00', '週2日から、10:00〜18:00の間で応相談'],
    contractTerm: ['6 months', '6か月'],
  },
  short_intern: {
    ...HOURLY_TERMS,
    pay: ['¥{amount} a day', '日給{amount}円'],
    hours: ['10:00 to 17:00, with a 60-minute break', '10:00〜17:00（休憩60分）'],
    holidays: ['Saturdays and Sundays', '土曜・日曜'],
    contractTerm: ['The days of the internship', 'インターンシップの実施期間'],
    renewal: NONE,
  },
  part_time: {
    ...HOURLY_TERMS,
    hours: ['From 1 day a week and 3 hours a day', '週1日、1日3時間から'],
    contractTerm: ['1 year', '1年'],
  },
};

/** The closing paragraph of a description. */
export const POSTING_NOTES_BY_TYPE: Record<EmploymentType, LocalizedText> = {
  full_time: [
    'Any faculty is welcome. Hiring is a casual chat and then two interviews, and we cover your travel.',
    '学部・学科は問いません。選考はカジュアル面談のあと面接2回で、交通費は支給します。',
  ],
  long_intern: [
    'A mentor meets you every week, and we plan your days around your classes.',
    '毎週メンターとの面談があります。勤務日は授業に合わせて決められます。',
  ],
  short_intern: [
    'No experience needed. We lend you what you need and cover your travel.',
    '経験は不要です。必要なものは貸し出し、交通費も支給します。',
  ],
  part_time: [
    'First job? That is fine. A colleague works beside you for your first five shifts.',
    '初めてのアルバイトでも大丈夫です。最初の5回は先輩が隣につきます。',
  ],
};
