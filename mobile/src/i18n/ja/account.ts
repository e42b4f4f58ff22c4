import type { account as english } from '../en/account';

export const account: typeof english = {
  changePhone: '電話番号を変更',
  contactTitle: 'データについてのお問い合わせ',
  safetyMenu: '通報・ブロック',
  legal: {
    consent: '続けると、利用規約とプライバシーポリシーに同意したことになります。',
    terms: '利用規約',
    privacy: 'プライバシーポリシー',
  },
  export: {
    title: 'データを書き出す',
    subtitle: '1つのファイルにまとめます。写真・動画のリンクは{{hours}}時間有効です。',
  },
  closure: {
    blocked: 'やりとりが停止されたため、終了しました。',
    student_deleted: '学生が退会したため、終了しました。',
    company_closed: '企業が掲載を取りやめたため、終了しました。',
    suspended: 'アカウントが利用停止になったため、終了しました。',
    recruiter_unavailable: '担当者が対応できなくなったため、終了しました。',
  },
  block: {
    action: 'ブロックする',
    done: 'ブロックしました',
    student: {
      label: 'この企業をブロック',
      title: 'この企業をブロックしますか？',
      message:
        'この企業にはあなたのプロフィールが表示されず、オファーやメッセージも届かなくなります。返事待ちのオファー、面談、イベントの予約は取り消されます。提出済みの応募書類は企業に残ります。「プライバシーとアカウント」から解除できます。',
      notice: 'この企業をブロックしています。',
    },
    recruiter: {
      label: 'この学生をブロック',
      title: 'この学生をブロックしますか？',
      message:
        '社内の全メンバーに適用されます。この学生は検索に表示されず、メッセージや応募も届かなくなります。返事待ちのオファー、面談、イベントの予約は取り消されます。「プライバシーとアカウント」から解除できます。',
      notice: 'この学生をブロックしています。',
    },
  },
  unblock: {
    action: '解除する',
    done: 'ブロックを解除しました',
    student: {
      title: 'ブロックを解除しますか？',
      message:
        'この企業にプロフィールが表示され、連絡も届くようになります。取り消された予定は元に戻りません。',
    },
    recruiter: {
      title: 'ブロックを解除しますか？',
      message: 'この学生からの連絡や応募が届くようになります。取り消された予定は元に戻りません。',
    },
  },
  blockList: {
    blockedOn: '{{date}}にブロック',
    student: {
      title: 'ブロック中の企業',
      introduction: 'これらの企業にはプロフィールが表示されず、連絡も届きません。',
      emptyTitle: 'ブロック中の企業はありません',
      emptyMessage: '企業ページやトーク画面の右上の「…」からブロックできます。',
    },
    recruiter: {
      title: 'ブロック中の学生',
      introduction: 'これらの学生からは連絡や応募が届きません。このリストは社内で共通です。',
      emptyTitle: 'ブロック中の学生はいません',
      emptyMessage: 'プロフィールやトーク画面の右上の「…」からブロックできます。',
    },
  },
  report: {
    student: {
      title: 'この企業を通報',
      introduction:
        '誰が通報したかは企業に伝わりません。確認のため、運営がトークの内容を読むことがあります。',
    },
    recruiter: {
      title: 'この学生を通報',
      introduction:
        '誰が通報したかは学生に伝わりません。確認のため、運営がトークの内容を読むことがあります。',
    },
    reasonLabel: '通報の理由',
    reasonMissing: '理由を選んでください。',
    reasons: {
      harassment: 'ハラスメント・差別',
      misleading: '事実と異なる情報',
      spam: 'スパム・勧誘・詐欺',
      inappropriate: '不適切な写真・動画',
      other: 'その他',
    },
    comment: '詳しい内容',
    commentExample: 'いつ、どんなことがありましたか？',
    send: '通報する',
    sentTitle: '通報を受け付けました',
    sentMessage: '運営が内容を確認し、規約に違反するアカウントは利用を停止します。',
    blockHint: '通報だけでは連絡は止まりません。止めたいときはブロックしてください。',
  },
  deletion: {
    title: 'アカウントを削除',
    introduction: '削除すると元に戻せません。同じ電話番号で新しく登録し直すことはできます。',
    suspendedIntroduction:
      '削除すると元に戻せません。利用停止中のアカウントのため、電話番号は90日間保存され、その間は再登録できません。',
    deletedHeading: '削除されるもの',
    keptHeading: '残るもの',
    student: {
      profile: 'プロフィール、履歴書、エントリーシート、写真、動画と、応募時に提出したコピー',
      messages: '送ったメッセージの本文と画像（企業には「退会したユーザー」と表示されます）',
      plans: '進行中のオファー、応募、面談、イベントの予約（QRコードも使えなくなります）',
      kept: '採用担当者が書いたメッセージと、企業がすでに保存したファイル',
    },
    recruiter: {
      profile: '名前、担当・役職、写真',
      messages: '送ったメッセージとオファーの本文、画像（学生には「退会したユーザー」と表示されます）',
      plans: '返事待ちのオファーと、予定されている面談',
      kept: '企業ページ、募集、イベント（トークはほかのメンバーが引き継げます）',
    },
    closesCompany:
      'メンバーがあなただけのため、会社の掲載も終了します。企業ページ、募集、イベント、トークはすべて終了します。',
    keptAfterClosure: '学生の履歴に表示される会社名、ロゴ、終了した募集',
    action: 'アカウントを削除する',
    closeAndDelete: '掲載を終了して削除する',
    confirmTitle: 'アカウントを削除しますか？',
    confirmClosureTitle: '会社の掲載を終了し、アカウントを削除しますか？',
    confirmMessage: 'プロフィール、ファイル、メッセージが消去され、すべての端末からログアウトします。',
    confirm: '完全に削除する',
    done: 'アカウントを削除しました',
    handover: {
      title: '先に管理者を引き継いでください',
      message: '会社の管理者はあなただけです。ほかのメンバーを管理者にしてから、もう一度お試しください。',
      action: '新しい管理者を選ぶ',
    },
  },
};
