import type { students as english } from '../en/students';

export const students: typeof english = {
  discover: 'さがす',
  sentOffers: '送ったオファー',
  scanQr: '履歴書のQRコードを読み取る',
  searchPlaceholder: '学校名・キーワード',
  findStudents: '学生をさがす',
  notificationPrompt: '学生からの「話したい」を、通知ですぐにお知らせします。',
  // Word joiners prevent a line break inside it.
  shortGradYear: '{{year}}\u2060年\u2060卒',
  mediaCount_one: '写真・動画{{count}}件',
  mediaCount: '写真・動画{{count}}件',
  filters: { gradYear: '卒業年', criteria: '企業選びの軸', location: '居住地', jobHuntStatus: '就活状況' },
  empty: {
    all: {
      title: '学生はまだいません',
      message: 'プロフィールを公開した学生が、ここに表示されます。',
      action: '更新する',
    },
    filtered: { title: '条件に合う学生がいません', action: '条件をクリア' },
    want_to_talk: {
      title: '「話したい」はまだありません',
      message: '企業ページで「話したい」を押した学生が、ここに表示されます。',
    },
    offer: {
      title: 'オファーはまだ送っていません',
      message: '会ってみたい学生に、その理由を伝えてみましょう。',
    },
  },
  detailTitle: 'プロフィール',
  media: '写真・動画',
  contactFootnote: '連絡先と生年月日は、応募があったときにだけ共有されます。',
  notTakingOffers: 'オファーを受け付けていません',
  relationship: {
    matched: 'この学生とはマッチしています。',
    received: '「話したい」が届いています',
    sent: 'オファーを送信済みです',
    declined: 'オファーは見送りになりました',
  },
  unavailable: {
    title: 'プロフィールを表示できません',
    message: '非公開になったか、退会した可能性があります。',
  },
  preview: {
    title: '企業からの見え方',
    edit: '履歴書を編集',
    visible: '企業にはこのように表示されます。生年月日・性別・連絡先は、応募したときにだけ共有されます。',
    hidden: 'プロフィールは非公開です。あなたから連絡・応募した企業にだけ表示されます。',
    incomplete: '氏名・学校名・卒業年を入力すると、企業の検索に表示されます。',
  },
};
