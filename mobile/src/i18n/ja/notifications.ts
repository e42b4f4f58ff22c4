import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: '通知',
  turnOn: 'オンにする',
  undeterminedMessage: 'この端末では、通知がまだオンになっていません。',
  deniedTitle: '通知がオフになっています',
  deniedMessage:
    '端末の設定で「通知」を開き、Engawaの通知を許可してください。オフの間も、新着はタブのバッジで確認できます。',
  openSettings: '設定を開く',
  footnote: 'この設定は、お使いのすべての端末に適用されます。タブのバッジは常に表示されます。',
  kinds: {
    offer: { title: 'オファー', subtitle: '企業からオファーが届いたとき' },
    want_to_talk: { title: '話したい', subtitle: '学生から届いたとき' },
    match: { title: 'マッチ', subtitle: '新しいトークが始まったとき' },
    application: { title: '応募', subtitle: '応募・取り下げ・内定への返答' },
    application_status: { title: '選考状況', subtitle: '応募の状況が変わったとき' },
    message: { title: 'メッセージ', subtitle: 'トークに新着があったとき' },
    meeting: { title: '面談', subtitle: '日時の提案・確定・キャンセル' },
    event: { title: 'イベント', subtitle: '予約したイベントの変更・中止' },
  },
};
