import {
  type EmploymentType,
  getPrefectureName,
  type Industry,
  type JobType,
  type Prefecture,
  PREFECTURES,
} from '../catalog';

/** What people type for each catalog value, in both languages, whichever language a company writes in. */
export const INDUSTRY_KEYWORDS: Record<Industry, string> = {
  it: 'IT',
  manufacturing: 'manufacturing メーカー 製造',
  food: 'food 食品',
  retail: 'retail 小売',
  trading: 'trading 商社',
  finance: 'finance 金融',
  consulting: 'consulting コンサルティング',
  media: 'media メディア 広告',
  healthcare: 'healthcare 医療 福祉',
  education: 'education 教育',
  construction: 'construction 建設 不動産',
  logistics: 'logistics 物流 運輸',
  hospitality: 'hospitality 観光 ホテル',
  energy: 'energy エネルギー',
  agriculture: 'farming fishing 農業 農林水産',
  public_service: 'public service 公共 NPO',
};

export const JOB_TYPE_KEYWORDS: Record<JobType, string> = {
  engineering: 'engineering エンジニア',
  design: 'designer デザイナー デザイン',
  sales: 'sales 営業',
  planning: 'planning 企画',
  marketing: 'marketing マーケティング',
  research: 'research 研究開発',
  production: 'production 生産 製造',
  administration: 'administration 事務 管理',
  consulting: 'consulting コンサルタント',
  customer_service: 'customer service 接客 販売',
  editorial: 'editorial 編集 ライター',
  teaching: 'teaching 講師 教育',
  care: 'care 医療 介護',
};

export const EMPLOYMENT_TYPE_KEYWORDS: Record<EmploymentType, string> = {
  full_time: 'full-time 正社員',
  long_intern: 'long internship 長期インターンシップ',
  short_intern: 'short internship 短期インターンシップ',
  part_time: 'part-time アルバイト',
};

/** Without 都, 府 or 県, because 東京都 contains 京都. */
function getShortJapaneseName(prefecture: Prefecture): string {
  return getPrefectureName(prefecture, 'ja').replace(/[都府県]$/, '');
}

export function getPrefectureKeywords(prefecture: Prefecture): string {
  return `${getPrefectureName(prefecture, 'en')} ${getShortJapaneseName(prefecture)}`;
}

const FULL_PREFECTURE_NAMES = new RegExp(
  `(^|\\s)(${PREFECTURES.map(getShortJapaneseName).join('|')})[都府県](?=\\s|$)`,
  'g',
);

/** Rewrites a term such as 東京都 to the short name that `getPrefectureKeywords` indexes. */
export function shortenPrefectureNames(keyword: string): string {
  return keyword.replace(FULL_PREFECTURE_NAMES, '$1$2');
}
