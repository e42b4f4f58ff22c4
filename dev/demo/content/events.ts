import type { CompanyId } from './companies';
import type { DemoTime } from './demoTime';
import type { LocalizedText } from './localizedText';
import type { StudentId } from './students';

interface DemoEvent {
  id: string;
  companyId: CompanyId;
  title: LocalizedText;
  description: LocalizedText;
  startsAt: DemoTime;
  durationMinutes: number;
  /** Null for an online event. */
  address: LocalizedText | null;
  capacity: number;
  attendeeIds: StudentId[];
}

export const EVENTS: DemoEvent[] = [
  {
    id: 'minamo-open-office',
    companyId: 'minamolabs',
    title: ['Open office: watch a forecast being made', 'オフィス見学：予測ができるまで'],
    description: [
      'Replay a real storm with our engineers, then stay for tea. Come in whatever you wear to class.',
      '実際の大雨のデータをエンジニアと一緒に振り返り、そのあとはお茶を飲みながらお話しします。ふだんの服装でお越しください。',
    ],
    startsAt: { day: 6, time: '17:00' },
    durationMinutes: 90,
    address: ['Minamo Labs, 3rd floor, Kiyosumi, Koto, Tokyo', '東京都江東区清澄 みなもラボ 3階'],
    capacity: 12,
    attendeeIds: [
      'sora-aoki',
      'riku-endo',
      'yui-nakano',
      'minato-saito',
      'asahi-goto',
      'ema-nishida',
      'yuma-takeuchi',
    ],
  },
  {
    id: 'minamo-questions',
    companyId: 'minamolabs',
    title: ['Ask a first-year engineer anything', '1年目エンジニアに何でも聞く会'],
    description: [
      'Cameras off is fine, and questions can be anonymous.',
      'カメラはオフで大丈夫です。質問は匿名でもできます。',
    ],
    startsAt: { day: 13, time: '12:15' },
    durationMinutes: 45,
    address: null,
    capacity: 50,
    attendeeIds: ['kai-morita', 'ichika-tamura', 'soma-takagi'],
  },
  {
    id: 'komorebi-tasting',
    companyId: 'komorebi',
    title: ['Join our Friday tasting', '新作スープの試食会'],
    description: [
      'Taste five trial soups with our planners, and vote for the one that we make next.',
      '企画担当と一緒に5種類の試作スープを味わい、次の商品に投票してください。',
    ],
    startsAt: { day: 4, time: '14:00' },
    durationMinutes: 120,
    address: ['Komorebi Foods test kitchen, Matsumoto, Nagano', '長野県松本市 こもれび食品テストキッチン'],
    capacity: 6,
    attendeeIds: ['misaki-matsuda', 'itsuki-mori', 'yui-nakano', 'momoka-imai'],
  },
  {
    id: 'tomoshibi-writing',
    companyId: 'tomoshibi',
    title: ['An editor reads your entry sheet', '編集者がエントリーシートを読む会'],
    description: [
      'Bring one answer, finished or not. This is not part of any selection.',
      '書きかけでかまいませんので、回答をひとつお持ちください。選考とは関係ありません。',
    ],
    startsAt: { day: 8, time: '19:00' },
    durationMinutes: 60,
    address: null,
    capacity: 4,
    attendeeIds: ['hana-kudo', 'aoi-yamada', 'riko-masuda', 'wakana-kinoshita'],
  },
  {
    id: 'akari-test-ride',
    companyId: 'akari',
    title: ['Workshop tour and test ride', '工場見学と電気バス試乗会'],
    description: [
      'See the line, ride up our test hill and have lunch with the designers.',
      '組立ラインを見学し、テスト用の坂道で試乗したあと、設計者と昼食をとります。',
    ],
    startsAt: { day: 16, time: '10:30' },
    durationMinutes: 180,
    address: ['Akari Mobility workshop, Minato, Nagoya', '愛知県名古屋市港区 あかりモビリティ本社工場'],
    capacity: 18,
    attendeeIds: ['haruto-iwata', 'yamato-kato', 'keita-noguchi'],
  },
];
