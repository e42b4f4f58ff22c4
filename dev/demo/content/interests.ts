import type { InterestDirection, InterestStatus } from '@engawa/core';
import type { CompanyId } from './companies';
import type { DemoTime } from './demoTime';
import type { LocalizedText } from './localizedText';
import type { StudentId } from './students';

export interface DemoInterest {
  companyId: CompanyId;
  studentId: StudentId;
  direction: InterestDirection;
  status: InterestStatus;
  sentAt: DemoTime;
  /** For an accepted or declined interest. */
  replyHours?: number;
  message: LocalizedText;
}

export const CASUAL_REQUEST: LocalizedText = [
  'I read your page and would like to hear what the work is really like.',
  'ページを拝見しました。実際のお仕事について、お話を伺いたいです。',
];

/** Each of these companies has answered five more students after this long, and so shows its reply time. */
export const REPLY_HOURS: Partial<Record<CompanyId, number>> = {
  shiori: 30,
  komorebi: 5,
  akari: 40,
  tsumugi: 3,
  hoshizora: 8,
  tomoshibi: 60,
  pokke: 20,
};

export const INTERESTS: DemoInterest[] = [
  {
    companyId: 'komorebi',
    studentId: 'sora-aoki',
    direction: 'offer',
    status: 'pending',
    sentAt: { minutesAgo: 50 },
    message: [
      'Your note about running the festival food stall made our team smile. We plan new products the same way. Shall we talk?',
      '学園祭の模擬店のお話を、チームみんなで楽しく読みました。私たちも同じやり方で新商品を考えています。一度お話ししませんか？',
    ],
  },
  {
    companyId: 'minamolabs',
    studentId: 'sora-aoki',
    direction: 'offer',
    status: 'accepted',
    sentAt: { day: -3, time: '10:10' },
    replyHours: 3,
    message: [
      'I watched your festival video. Up for a 20-minute chat?',
      '学園祭の動画を見ました。20分ほど、気軽にお話ししませんか？',
    ],
  },
  {
    companyId: 'yamabiko',
    studentId: 'sora-aoki',
    direction: 'offer',
    status: 'pending',
    sentAt: { day: -26, time: '15:00' },
    message: [
      'Counting a queue is how our route planners start, too. Would you like to hear about their work?',
      '私たちのルート設計も、まず数えることから始まります。仕事の話を聞いてみませんか？',
    ],
  },
  {
    companyId: 'hidamari',
    studentId: 'sora-aoki',
    direction: 'offer',
    status: 'declined',
    sentAt: { day: -33, time: '11:00' },
    replyHours: 28,
    message: [
      'You have already run a small shop. How about helping others to open theirs?',
      '小さなお店を切り盛りした経験を、これから開業する方の支援に生かしませんか？',
    ],
  },
  {
    companyId: 'akari',
    studentId: 'sora-aoki',
    direction: 'offer',
    status: 'expired',
    sentAt: { day: -40, time: '09:30' },
    message: [
      'We are opening our Nagoya workshop to students.',
      '名古屋の工場を学生のみなさんに公開します。見に来ませんか？',
    ],
  },
  {
    companyId: 'akari',
    studentId: 'sora-aoki',
    direction: 'want_to_talk',
    status: 'accepted',
    sentAt: { day: -8, time: '19:20' },
    replyHours: 40,
    message: [
      'Sorry that I missed your offer. Is there work for an economics student?',
      'オファーにお返事できず失礼しました。経済学部の学生にもできる仕事はありますか？',
    ],
  },
  {
    companyId: 'shiori',
    studentId: 'sora-aoki',
    direction: 'want_to_talk',
    status: 'accepted',
    sentAt: { day: -12, time: '12:40' },
    replyHours: 26,
    message: [
      'My local bookshop uses your app, and I would love to hear how you make it.',
      '近所の本屋さんでアプリを使っています。どのようにつくっているのか伺いたいです。',
    ],
  },
  {
    companyId: 'tsumugi',
    studentId: 'sora-aoki',
    direction: 'want_to_talk',
    status: 'accepted',
    sentAt: { day: -5, time: '13:00' },
    replyHours: 3,
    message: CASUAL_REQUEST,
  },
  {
    companyId: 'kazemachi',
    studentId: 'sora-aoki',
    direction: 'want_to_talk',
    status: 'pending',
    sentAt: { day: -2, time: '18:05' },
    message: [
      'How do residents come to own part of a turbine?',
      '住民の方が風車に出資する仕組みについて伺いたいです。',
    ],
  },
  {
    companyId: 'michishirube',
    studentId: 'sora-aoki',
    direction: 'want_to_talk',
    status: 'declined',
    sentAt: { day: -20, time: '17:00' },
    replyHours: 90,
    message: CASUAL_REQUEST,
  },
  {
    companyId: 'kakehashi',
    studentId: 'sora-aoki',
    direction: 'want_to_talk',
    status: 'expired',
    sentAt: { day: -45, time: '20:00' },
    message: CASUAL_REQUEST,
  },

  {
    companyId: 'minamolabs',
    studentId: 'riku-endo',
    direction: 'want_to_talk',
    status: 'pending',
    sentAt: { minutesAgo: 25 },
    message: [
      'I am only in my second year. May I still ask about your forecasting models?',
      'まだ2年生ですが、予測モデルについてお話を伺えますか？',
    ],
  },
  {
    companyId: 'minamolabs',
    studentId: 'yui-nakano',
    direction: 'want_to_talk',
    status: 'pending',
    sentAt: { minutesAgo: 180 },
    message: [
      'My home town flooded when I was twelve. I would like to know what a sociology student could do at Minamo.',
      '12歳のとき、地元が水害にあいました。社会学部の学生にできることがあるか知りたいです。',
    ],
  },
  {
    companyId: 'minamolabs',
    studentId: 'linh-nguyen',
    direction: 'want_to_talk',
    status: 'pending',
    sentAt: { minutesAgo: 600 },
    message: ['Do you have plans for rivers outside Japan?', '海外の川に展開する予定はありますか？'],
  },
  {
    companyId: 'minamolabs',
    studentId: 'gaku-wada',
    direction: 'want_to_talk',
    status: 'pending',
    sentAt: { day: -2, time: '21:15' },
    message: ['', ''],
  },
  {
    companyId: 'minamolabs',
    studentId: 'kai-morita',
    direction: 'want_to_talk',
    status: 'accepted',
    sentAt: { day: -6, time: '09:00' },
    replyHours: 2,
    message: [
      'I would like to hear how you test designs with residents.',
      '住民の方とのデザイン検証について伺いたいです。',
    ],
  },
  {
    companyId: 'minamolabs',
    studentId: 'rin-hayashi',
    direction: 'want_to_talk',
    status: 'accepted',
    sentAt: { day: -10, time: '12:00' },
    replyHours: 4,
    message: CASUAL_REQUEST,
  },
  {
    companyId: 'minamolabs',
    studentId: 'sota-kimura',
    direction: 'want_to_talk',
    status: 'accepted',
    sentAt: { day: -24, time: '08:30' },
    replyHours: 3,
    message: [
      'I measure a stream every week, and would love to compare notes.',
      '毎週、小川の水位を測っています。ぜひお話を伺いたいです。',
    ],
  },
  {
    companyId: 'minamolabs',
    studentId: 'asahi-goto',
    direction: 'want_to_talk',
    status: 'accepted',
    sentAt: { day: -15, time: '20:00' },
    replyHours: 14,
    message: ['How much of the work can be done remotely?', 'リモートでできる仕事はどのくらいありますか？'],
  },
  {
    companyId: 'minamolabs',
    studentId: 'hayato-kojima',
    direction: 'want_to_talk',
    status: 'declined',
    sentAt: { day: -18, time: '14:00' },
    replyHours: 20,
    message: ['Are you hiring in Okayama?', '岡山での採用はありますか？'],
  },
  {
    companyId: 'minamolabs',
    studentId: 'taiga-okamoto',
    direction: 'offer',
    status: 'pending',
    sentAt: { day: -1, time: '16:30' },
    message: [
      'Our water gauges run on tiny solar panels, and we think that you would enjoy them. Shall we talk?',
      '私たちの水位計は小さな太陽光パネルで動いています。きっと興味を持っていただけると思います。お話ししませんか？',
    ],
  },
  {
    companyId: 'minamolabs',
    studentId: 'mei-ogawa',
    direction: 'offer',
    status: 'declined',
    sentAt: { day: -14, time: '11:00' },
    replyHours: 30,
    message: [
      'We are translating our warnings for visitors, and could use a guide’s eye.',
      '旅行者向けに警報の多言語化を進めています。ガイドの視点を貸していただけませんか？',
    ],
  },
  {
    companyId: 'minamolabs',
    studentId: 'soma-takagi',
    direction: 'offer',
    status: 'expired',
    sentAt: { day: -36, time: '10:00' },
    message: [
      'We write up every outage too. Come and read a few.',
      '私たちも障害のたびに記録を残しています。読みに来ませんか？',
    ],
  },
];
