import type { interests as english } from '../en/interests';

export const interests: typeof english = {
  direction: { offer: 'オファー', want_to_talk: '話したい' },
  status: { pending: '返事待ち', accepted: 'マッチ', declined: '見送り', expired: '期限切れ' },
  segments: { offer: '届いたオファー', want_to_talk: '送った「話したい」' },
  expiresToday: '今日まで',
  expiresIn_one: '明日まで',
  expiresIn: 'あと{{count}}日',
  message: 'メッセージ',
  accept: '話してみる',
  openChat: 'トークを開く',
  seeOffer: 'オファーを見る',
  sent: '送信済み',
  notificationPrompt: '企業からの連絡を、通知ですぐにお知らせします。',
  decline: {
    action: '見送る',
    title: { offer: 'オファーを見送りますか？', want_to_talk: 'この「話したい」を見送りますか？' },
    message:
      '相手（{{name}}）には「見送り」と表示され、再送信はできなくなります。理由を伝える必要はありません。',
    confirm: '見送りにする',
    done: '見送りました',
  },
  match: { title: 'マッチしました！', message: '「{{name}}」との\nトークが始まりました。' },
  empty: {
    received: {
      title: 'オファーはまだありません',
      message: '自己PRを少し書くだけでも、\n企業の目に留まりやすくなります。',
      action: '履歴書を書く',
    },
    hidden: {
      title: 'プロフィールは非公開です',
      message: '公開すると、企業から\nオファーが届くようになります。',
      action: 'マイページへ',
    },
    sent: {
      title: 'まだ送っていません',
      message: '気になる企業に\n「話したい」を送ってみましょう。',
      action: '企業をさがす',
    },
  },
  wantToTalk: {
    explanation: '応募ではありません。{{dayCount}}日以内に企業が承諾すると、トークが始まります。',
    visibleNotice: '企業にはプロフィールが表示されます。連絡先は伝わりません。',
    hiddenNotice: 'プロフィールは非公開ですが、送信すると{{name}}には表示されます。連絡先は伝わりません。',
    sentNote: '企業が承諾すると、トークが始まります。',
    declinedNote: '募集には、引き続き応募できます。',
    preview: '確認',
    placeholder: '例：1日の仕事の流れを伺いたいです。',
    send: '送信する',
    done: '送信しました。マッチしたらお知らせします。',
  },
  offer: {
    title: 'オファーを作成',
    placeholder: 'プロフィールのどこに惹かれたか、どんな話ができるかを伝えましょう。',
    explanation: '返事の期限は{{dayCount}}日後です。学生が承諾すると、トークが始まります。',
    left_one: '今月はあと{{count}}通送れます',
    left: '今月はあと{{count}}通送れます',
    noneLeft: '今月のオファー送信数が上限に達しました。毎月1日にリセットされます。',
    send: 'オファーを送る',
    done: 'オファーを送りました',
  },
};
