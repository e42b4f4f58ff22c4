import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: '通知',
  turnOn: 'オンにする',
  undeterminedMessage: 'この端末の通知はまだオフです。',
  deniedTitle: '通知がオフになっています',
  deniedMessage:
    '端末の設定で「通知」を開き、Engawaの通知を許可してください。オフの間も、新着はタブのバッジで確認できます。',
  openSettings: '設定を開く',
  footnote: 'この設定は、お使いのすべての端末に適用されます。タブのバッジは常に表示されます。',
  kinds: {
    offer: { title: 'オファー', subtitle: '企業から届いたとき' },
    want_to_talk: { title: '話したい', subtitle: '学生から届いたとき' },
    match: { title: 'マッチ', subtitle: 'トークが始まるとき' },
    application: { title: '応募', subtitle: '応募や内定の返事など' },
    application_status: { title: '選考状況', subtitle: '更新があったとき' },
    message: { title: 'メッセージ', subtitle: '新着があったとき' },
    meeting: { title: '面談', subtitle: '日時の提案や確定' },
    event: { title: 'イベント', subtitle: '予約後の変更や中止' },
  },
};
