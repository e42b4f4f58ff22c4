import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  empty: {
    title: 'トークはまだありません',
    student: {
      message: 'オファーを承諾するか、「話したい」が企業に承諾されると、ここでトークできます。',
      action: '企業をさがす',
    },
    recruiter: {
      message: 'オファーが学生に承諾されるか、「話したい」を承諾すると、ここでトークできます。',
      action: '学生をさがす',
    },
  },
  deletedUser: '退会したユーザー',
  deletedMessage: 'このメッセージは削除されました',
  draft: '下書き',
  notSent: '未送信',
  ownPreview: 'あなた：{{preview}}',
  newMatch: 'マッチしました。あいさつしてみましょう',
  photo: '写真',
  unreadCount_one: '未読{{count}}件',
  unreadCount_other: '未読{{count}}件',
  openCompany: '企業ページを開きます',
  openStudent: 'プロフィールを開きます',
  studentSubtitle: 'プロフィールを見る',
  origin: {
    student: {
      offer: 'オファーを承諾しました',
      want_to_talk: '「話したい」が承諾されました',
      interview: '「{{postingTitle}}」の面接に進みました',
    },
    recruiter: {
      offer: 'オファーが承諾されました',
      want_to_talk: '「話したい」を承諾しました',
      interview: '「{{postingTitle}}」の面接に案内しました',
    },
  },
  originLabel: { offer: 'オファー', want_to_talk: '話したい' },
  read: '既読',
  sending: '送信中',
  tryAgain: '再送信',
  deleteUnsent: {
    title: 'このメッセージを削除しますか？',
    message: 'まだ送信されていません。削除すると、書いた内容は元に戻せません。',
  },
  copy: 'コピー',
  copied: 'コピーしました',
  openPhoto: '写真を開く',
  newMessages: '新着メッセージ',
  jumpToLatest: '最新のメッセージへ',
  messageLabel: 'メッセージ',
  offlinePlaceholder: 'オフラインです',
  send: '送信',
  sendPhoto: '写真を送る',
  suggestedQuestions: {
    normalDay: '1日の仕事の流れを教えてください',
    hiring: '選考はどのように進みますか？',
    people: 'どんな方が活躍していますか？',
    experience: '未経験でも応募できますか？',
    internship: 'インターンはありますか？',
  },
};
