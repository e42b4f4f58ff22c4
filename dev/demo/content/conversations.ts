import type { MeetingKind, Role } from '@engawa/core';
import type { SceneName } from '../pictures/scenes';
import type { CompanyId } from './companies';
import type { DemoTime } from './demoTime';
import type { LocalizedText } from './localizedText';
import type { StudentId } from './students';

interface DemoMessage {
  from: Role;
  sentAt: DemoTime;
  body?: LocalizedText;
  scene?: SceneName;
  /** Makes this the message that announces a change to the conversation's meeting. */
  meetingStatus?: 'proposed' | 'confirmed';
}

export interface DemoConversation {
  companyId: CompanyId;
  studentId: StudentId;
  /** How many of the last messages their recipient has not read. */
  unreadCount: number;
  /** A message with the `meetingStatus` of `confirmed` books the first of `times`. */
  meeting?: { kind: MeetingKind; durationMinutes: number; times: [DemoTime, ...DemoTime[]] };
  messages: DemoMessage[];
}

/** Each pair has an accepted interest, or an application that reached an interview. */
export const CONVERSATIONS: DemoConversation[] = [
  {
    companyId: 'minamolabs',
    studentId: 'sora-aoki',
    unreadCount: 2,
    meeting: {
      kind: 'casual',
      durationMinutes: 20,
      times: [
        { day: 2, time: '16:00' },
        { day: 3, time: '11:00' },
        { day: 4, time: '17:30' },
      ],
    },
    messages: [
      {
        from: 'recruiter',
        sentAt: { day: -3, time: '13:40' },
        body: [
          'Thanks for accepting! Ask me anything, small questions too.',
          'ご承諾ありがとうございます！小さなことでも、何でも聞いてくださいね。',
        ],
      },
      {
        from: 'student',
        sentAt: { day: -3, time: '14:02' },
        body: [
          'Thank you! Can I join without programming experience?',
          'ありがとうございます！プログラミング未経験でも参加できますか？',
        ],
      },
      {
        from: 'recruiter',
        sentAt: { minutesAgo: 16 },
        body: ['Of course. Shall we talk it over?', 'もちろんです。よければ一度お話ししませんか？'],
      },
      { from: 'recruiter', sentAt: { minutesAgo: 15 }, meetingStatus: 'proposed' },
    ],
  },
  {
    companyId: 'tsumugi',
    studentId: 'sora-aoki',
    unreadCount: 1,
    messages: [
      {
        from: 'recruiter',
        sentAt: { day: -5, time: '16:20' },
        body: [
          'Hello, Sora. What would you like to know?',
          '青木さん、こんにちは。どんなことが気になりますか？',
        ],
      },
      {
        from: 'student',
        sentAt: { day: -4, time: '12:15' },
        body: ['Where do you go on your days out?', 'お出かけでは、どんなところへ行くのですか？'],
      },
      { from: 'recruiter', sentAt: { day: -4, time: '15:30' }, scene: 'mountains' },
      {
        from: 'recruiter',
        sentAt: { minutesAgo: 130 },
        body: [
          'That was last autumn. A guest of 91 chose the lake.',
          '写真は去年の秋です。91歳の利用者さんが選んだ湖でした。',
        ],
      },
    ],
  },
  {
    companyId: 'shiori',
    studentId: 'sora-aoki',
    unreadCount: 0,
    meeting: {
      kind: 'interview',
      durationMinutes: 45,
      times: [
        { day: 3, time: '11:00' },
        { day: 5, time: '14:00' },
      ],
    },
    messages: [
      {
        from: 'recruiter',
        sentAt: { day: -11, time: '15:00' },
        body: [
          'Thank you for using the app! Which shop is it?',
          'アプリを使ってくださってありがとうございます！どちらの書店ですか？',
        ],
      },
      {
        from: 'student',
        sentAt: { day: -11, time: '18:45' },
        body: [
          'The little one by my station. The owner writes a card for every book.',
          '最寄り駅の小さなお店です。店主さんが全部の本に手書きのカードを付けています。',
        ],
      },
      {
        from: 'recruiter',
        sentAt: { day: -1, time: '11:00' },
        body: [
          'We enjoyed your entry sheet and would like to meet you. Come as you are; no suit needed.',
          'エントリーシートを楽しく拝見しました。ぜひ面接でお話しさせてください。服装は自由です。',
        ],
      },
      { from: 'recruiter', sentAt: { day: -1, time: '11:02' }, meetingStatus: 'proposed' },
      { from: 'student', sentAt: { day: -1, time: '12:30' }, meetingStatus: 'confirmed' },
      {
        from: 'student',
        sentAt: { day: -1, time: '12:31' },
        body: [
          'Thank you! I am looking forward to it.',
          'ありがとうございます！当日はよろしくお願いいたします。',
        ],
      },
    ],
  },
  {
    companyId: 'akari',
    studentId: 'sora-aoki',
    unreadCount: 0,
    messages: [
      {
        from: 'recruiter',
        sentAt: { day: -6, time: '11:40' },
        body: [
          'No need to apologise. Yes: our route planners mostly studied economics or geography.',
          'お気になさらず。ルート企画の担当は、経済や地理を学んだ人がほとんどですよ。',
        ],
      },
      {
        from: 'student',
        sentAt: { day: -6, time: '13:05' },
        body: ['That is good to hear. I will read the posting.', '安心しました。募集を読んでみます。'],
      },
    ],
  },
  {
    companyId: 'minamolabs',
    studentId: 'kai-morita',
    unreadCount: 1,
    messages: [
      {
        from: 'recruiter',
        sentAt: { day: -6, time: '11:10' },
        body: [
          'We take paper prototypes to community centres. Do you have something that you made to show us?',
          '紙の試作を公民館に持ち込んで試しています。森田さんがつくったものも見せていただけますか？',
        ],
      },
      { from: 'student', sentAt: { day: -5, time: '17:20' }, scene: 'bicycle' },
      {
        from: 'recruiter',
        sentAt: { day: -5, time: '17:50' },
        body: [
          'Lovely work. Do apply for the data sprint.',
          'すてきですね。データスプリントにもぜひ応募してください。',
        ],
      },
      {
        from: 'student',
        sentAt: { minutesAgo: 40 },
        body: [
          'I have applied. Is travel from Sapporo covered too?',
          '応募しました。札幌からの交通費も支給されますか？',
        ],
      },
    ],
  },
  {
    companyId: 'minamolabs',
    studentId: 'rin-hayashi',
    unreadCount: 0,
    meeting: {
      kind: 'interview',
      durationMinutes: 30,
      times: [
        { day: 1, time: '15:00' },
        { day: 2, time: '10:00' },
      ],
    },
    messages: [
      {
        from: 'recruiter',
        sentAt: { day: -2, time: '10:00' },
        body: [
          'Mio, our designer, would like to hear about your library signs.',
          'デザイナーの谷が、図書館の案内表示のお話をぜひ聞きたいそうです。',
        ],
      },
      { from: 'recruiter', sentAt: { day: -2, time: '10:01' }, meetingStatus: 'proposed' },
      { from: 'student', sentAt: { day: -2, time: '12:20' }, meetingStatus: 'confirmed' },
    ],
  },
  {
    companyId: 'minamolabs',
    studentId: 'sota-kimura',
    unreadCount: 0,
    messages: [
      {
        from: 'recruiter',
        sentAt: { day: -4, time: '17:00' },
        body: [
          'Everyone enjoyed meeting you. Take as long as you need to decide.',
          '面接ではありがとうございました。お返事は、ゆっくり考えてからで大丈夫です。',
        ],
      },
      {
        from: 'student',
        sentAt: { day: -4, time: '18:10' },
        body: [
          'Thank you. I will talk with my professor this week.',
          'ありがとうございます。今週、指導教員に相談します。',
        ],
      },
    ],
  },
];
