/** In JIS X 0401 order: a prefecture's code is its index in `PREFECTURES` plus one. */
export const PREFECTURES_BY_REGION = {
  hokkaido_tohoku: ['hokkaido', 'aomori', 'iwate', 'miyagi', 'akita', 'yamagata', 'fukushima'],
  kanto: ['ibaraki', 'tochigi', 'gunma', 'saitama', 'chiba', 'tokyo', 'kanagawa'],
  chubu: ['niigata', 'toyama', 'ishikawa', 'fukui', 'yamanashi', 'nagano', 'gifu', 'shizuoka', 'aichi'],
  kansai: ['mie', 'shiga', 'kyoto', 'osaka', 'hyogo', 'nara', 'wakayama'],
  chugoku: ['tottori', 'shimane', 'okayama', 'hiroshima', 'yamaguchi'],
  shikoku: ['tokushima', 'kagawa', 'ehime', 'kochi'],
  kyushu_okinawa: ['fukuoka', 'saga', 'nagasaki', 'kumamoto', 'oita', 'miyazaki', 'kagoshima', 'okinawa'],
} as const;
export type Region = keyof typeof PREFECTURES_BY_REGION;
export type Prefecture = (typeof PREFECTURES_BY_REGION)[Region][number];

export const REGIONS = Object.keys(PREFECTURES_BY_REGION) as Region[];
export const PREFECTURES: readonly Prefecture[] = Object.values(PREFECTURES_BY_REGION).flat();
