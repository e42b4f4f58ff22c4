import { normalizeSearchText } from '../text';

const MAX_SUGGESTION_COUNT = 4;

/** Official names, most common first, each with the other words that people type for it. */
const ALIASES_BY_NAME: Record<string, string> = {
  普通自動車第一種運転免許:
    "運転免許証 自動車免許 普通免許 車の免許 めんきょ driver's licence license driving",
  'TOEIC Listening & Reading Test': 'トーイック english',
  実用英語技能検定2級: '英検2級 えいけん eiken english',
  日商簿記検定試験3級: '簿記3級 ぼき bookkeeping',
  '普通自動車第一種運転免許（AT限定）':
    "運転免許証 自動車免許 普通免許 オートマ めんきょ driver's licence license driving",
  実用英語技能検定準1級: '英検準1級 えいけん eiken english',
  実用英語技能検定1級: '英検1級 えいけん eiken english',
  実用英語技能検定準2級: '英検準2級 えいけん eiken english',
  日商簿記検定試験2級: '簿記2級 ぼき bookkeeping',
  日商簿記検定試験1級: '簿記1級 ぼき bookkeeping',
  日本漢字能力検定2級: '漢検2級 かんけん kanken kanji',
  日本漢字能力検定準1級: '漢検準1級 かんけん kanken kanji',
  実用数学技能検定2級: '数検2級 すうけん suken',
  ITパスポート試験: 'iパス アイパス it passport',
  基本情報技術者試験: 'きほんじょうほう FE fundamental information technology engineer',
  応用情報技術者試験: 'おうようじょうほう AP applied information technology engineer',
  'Microsoft Office Specialist Excel': 'MOS エクセル',
  'Microsoft Office Specialist Word': 'MOS ワード',
  '3級ファイナンシャル・プランニング技能検定': 'FP3級 ファイナンシャルプランナー financial planner',
  '2級ファイナンシャル・プランニング技能検定': 'FP2級 ファイナンシャルプランナー financial planner',
  秘書技能検定2級: '秘書検定2級 ひしょ secretary',
  宅地建物取引士資格試験: '宅建士 たっけん takken real estate',
  日本語能力試験N1: 'JLPT N1 にほんご japanese',
  日本語能力試験N2: 'JLPT N2 にほんご japanese',
  'TOEFL iBT': 'トーフル english',
  普通自動二輪車免許: 'バイク 中型 中免 めんきょ motorcycle licence license',
};

/** The official names that match every word of `input`. None once `input` starts with an official name. */
export function suggestQualifications(input: string): string[] {
  if (Object.keys(ALIASES_BY_NAME).some((name) => input.startsWith(name))) return [];
  const words = normalizeSearchText(input).split(' ');
  return Object.entries(ALIASES_BY_NAME)
    .filter(([name, aliases]) => {
      const searchText = normalizeSearchText(`${name} ${aliases}`);
      return words.every((word) => searchText.includes(word));
    })
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([name]) => name);
}
