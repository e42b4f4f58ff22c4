import { kebabCase } from 'es-toolkit/string';
import type { HairStyle } from '../pictures/drawPortrait';
import type { CompanyId } from './companies';
import type { LocalizedText } from './localizedText';

export interface DemoRecruiter {
  name: LocalizedText;
  title: LocalizedText;
  hair: HairStyle;
}

const RECRUITING: LocalizedText = ['Recruiting', '採用担当'];
const HUMAN_RESOURCES: LocalizedText = ['People team', '人事部'];
const ENGINEER: LocalizedText = ['Engineer', 'エンジニア'];
const DESIGNER: LocalizedText = ['Designer', 'デザイナー'];
const FOUNDER: LocalizedText = ['Founder', '代表'];

/** Each company's first recruiter is its admin, and writes its offers and messages. */
export const STAFF: Record<CompanyId, [DemoRecruiter, ...DemoRecruiter[]]> = {
  minamolabs: [
    { name: ['Yuto Hoshino', '星野 悠斗'], title: RECRUITING, hair: 'short' },
    { name: ['Ren Okada', '岡田 蓮'], title: ENGINEER, hair: 'short' },
    { name: ['Mio Tani', '谷 美緒'], title: DESIGNER, hair: 'long' },
  ],
  shiori: [
    { name: ['Aya Kurata', '倉田 彩'], title: DESIGNER, hair: 'long' },
    { name: ['Shun Nomura', '野村 駿'], title: FOUNDER, hair: 'short' },
  ],
  komorebi: [
    { name: ['Nao Fujii', '藤井 奈緒'], title: ['Product planning', '商品企画'], hair: 'long' },
    { name: ['Koji Hara', '原 浩二'], title: HUMAN_RESOURCES, hair: 'short' },
  ],
  akari: [
    { name: ['Daichi Mizuno', '水野 大地'], title: RECRUITING, hair: 'short' },
    { name: ['Eri Kondo', '近藤 絵里'], title: ENGINEER, hair: 'long' },
  ],
  tsumugi: [{ name: ['Megumi Koga', '古賀 恵'], title: HUMAN_RESOURCES, hair: 'long' }],
  kazemachi: [
    { name: ['Takumi Sasaki', '佐々木 匠'], title: ['Project development', '事業開発'], hair: 'short' },
  ],
  hoshizora: [{ name: ['Chika Ueda', '上田 千佳'], title: ['Head of classroom', '教室長'], hair: 'long' }],
  nagisa: [{ name: ['Kana Higa', '比嘉 佳奈'], title: RECRUITING, hair: 'long' }],
  kakehashi: [{ name: ['Makoto Nishi', '西 誠'], title: ['Overseas sales', '海外営業'], hair: 'short' }],
  tomoshibi: [{ name: ['Rika Sugimoto', '杉本 里香'], title: ['Editor-in-chief', '編集長'], hair: 'long' }],
  yamabiko: [{ name: ['Kenta Abe', '阿部 健太'], title: HUMAN_RESOURCES, hair: 'short' }],
  mebuki: [{ name: ['Minoru Kikuchi', '菊地 実'], title: FOUNDER, hair: 'short' }],
  ishizue: [{ name: ['Saori Murakami', '村上 沙織'], title: RECRUITING, hair: 'long' }],
  engimono: [{ name: ['Yuka Maeda', '前田 由佳'], title: ['Buyer', 'バイヤー'], hair: 'long' }],
  hidamari: [{ name: ['Naoki Ishii', '石井 直樹'], title: HUMAN_RESOURCES, hair: 'short' }],
  michishirube: [
    { name: ['Asuka Kaneko', '金子 明日香'], title: ['Consultant', 'コンサルタント'], hair: 'long' },
  ],
  pokke: [{ name: ['Jun Matsuo', '松尾 純'], title: ['Director', 'ディレクター'], hair: 'short' }],
  suzunari: [{ name: ['Kaori Atsumi', '渥美 香織'], title: RECRUITING, hair: 'long' }],
  machiai: [{ name: ['Satoshi Bando', '坂東 聡'], title: FOUNDER, hair: 'short' }],
  shiosai: [{ name: ['Wataru Ochi', '越智 航'], title: ['Research', '研究開発'], hair: 'short' }],
  mimamori: [{ name: ['Tomomi Tsuji', '辻 智美'], title: ENGINEER, hair: 'long' }],
  irodori: [{ name: ['Haruka Homma', '本間 遥'], title: FOUNDER, hair: 'long' }],
  kusunoki: [{ name: ['Osamu Takata', '高田 修'], title: HUMAN_RESOURCES, hair: 'short' }],
  yuge: [{ name: ['Mai Arai', '新井 麻衣'], title: ['Area manager', 'エリアマネージャー'], hair: 'long' }],
};

export function getRecruiterId({ name: [englishName] }: DemoRecruiter): string {
  return kebabCase(englishName);
}

export function getAdminId(companyId: CompanyId): string {
  return getRecruiterId(STAFF[companyId][0]);
}
