import type { staff as english } from '../en/staff';

export const staff: typeof english = {
  title: 'メンバー',
  admin: '管理者',
  ownName: '{{name}}（自分）',
  adminsOnly: 'メンバーの招待と削除は管理者が行います。',
  showMore: 'メンバーをもっと見る',
  manage: '{{name}}さんを管理',
  displayName: '名前',
  displayNameHint: '企業ページとトークで学生に表示されます',
  jobTitle: '担当・役職',
  jobTitleExample: '採用担当',
  roleChanged: '{{name}}さんの権限を変更しました',
  removed: '{{name}}さんをメンバーから外しました',
  invitesRevoked: '未使用の招待コードも無効になります。',
  promote: {
    action: '管理者にする',
    title: '{{name}}さんを管理者にしますか？',
    message: '管理者は会社情報の編集と、メンバーの招待・削除ができます。',
  },
  demote: {
    action: '管理者権限を外す',
    title: '{{name}}さんの管理者権限を外しますか？',
    message: '採用担当者としては引き続き利用できます。',
  },
  remove: {
    action: 'メンバーから外す',
    title: '{{name}}さんをメンバーから外しますか？',
    message:
      '学生・応募・トークをすぐに見られなくなります。返事待ちのオファーと面談は取り消され、送信済みのメッセージは残ります。',
  },
  join: {
    title: '会社に参加する',
    message: '会社の管理者から受け取った招待コードを入力してください。',
    inviteCode: '招待コード',
    submit: '参加する',
    noCode: '招待コードをお持ちでない方',
  },
  profile: {
    title: 'あなたのプロフィール',
    photo: '写真',
    saved: 'プロフィールを保存しました',
  },
  invites: {
    title: '招待コード',
    explanation: 'コード1つにつき1人が参加できます。有効期間は{{dayCount}}日間です。',
    create: '招待コードを発行',
    created: '招待コードを発行しました',
    expires: '{{expiry}}まで',
    shareCode: '{{code}} を共有',
    shareText:
      'Engawaの「{{companyName}}」に招待します。アプリで新規登録し、「採用担当者」を選んで {{code}} を入力してください。{{expiry}}まで、1回だけ使えます。',
    showMore: '以前のコードを見る',
    revoke: '無効にする',
    revokeCode: '{{code}} を無効にする',
    revokeTitle: 'このコードを無効にしますか？',
    revokeMessage: '{{code}} では参加できなくなります。',
    revoked: '招待コードを無効にしました',
  },
};
