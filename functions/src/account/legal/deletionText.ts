import type { LegalText } from './LegalText';

export const DELETION_TEXT: LegalText = {
  en: {
    title: 'Delete your account',
    introduction: "You can delete your Engawa account yourself, at any time. It can't be undone.",
    sections: [
      {
        heading: 'In the app',
        isNumbered: true,
        items: [
          'Students: open My page. Recruiters: open Company, then Settings.',
          'Tap Privacy and account. To keep a copy, tap Export my data first.',
          "Tap Delete account and confirm. A company's only admin first makes a colleague an admin; if there is no colleague, the company closes.",
        ],
      },
      {
        heading: 'Without the app',
        items: [
          'Write to the address below with the mobile number of your account. We will check that the number is yours, and then delete the account.',
        ],
      },
      {
        heading: 'What goes',
        items: [
          'Your phone number, profile, résumé, entry sheets, photos, videos, bookmarks, settings and device tokens.',
          'The copies of your résumé and entry sheets in your applications.',
          'The text and images of your messages, offers and Want to talk. The other side sees "deleted user".',
          'Open offers, applications, meetings and event reservations end.',
        ],
      },
      {
        heading: 'What stays',
        items: [
          'A record without your name or number, that an account existed, applied or had a chat, and the reason of any report that you made.',
          "For a suspended account: its phone number, for 90 days. The number can't sign up again until then.",
          'What other people wrote, and files that a company saved before the deletion.',
          "For a recruiter: the company's page, postings and events. A closed company keeps its name, logo, basic facts, and closed postings and events.",
        ],
      },
      {
        heading: 'When',
        items: [
          "Access ends at once, and the number can sign up again as a new account unless yours was suspended. Your data is normally erased within minutes, and a recruiter's unsent chat images within eight days.",
        ],
      },
    ],
  },
  ja: {
    title: 'アカウントの削除',
    introduction: 'Engawaのアカウントは、いつでもご自身で削除できます。削除すると元に戻せません。',
    sections: [
      {
        heading: 'アプリで削除する',
        isNumbered: true,
        items: [
          '学生の方は「マイページ」を、採用担当者の方は「会社」から「設定」を開きます。',
          '「プライバシーとアカウント」をタップします。控えが必要な場合は、先に「データを書き出す」をタップしてください。',
          '「アカウントを削除」をタップし、内容を確認して削除します。会社で唯一の管理者の方は、先にほかのメンバーを管理者にしてください。ほかにメンバーがいない場合は、会社の掲載も終了します。',
        ],
      },
      {
        heading: 'アプリを使えない場合',
        items: [
          '登録した携帯電話番号を添えて、下記までご連絡ください。ご本人の番号であることを確認したうえで削除します。',
        ],
      },
      {
        heading: '削除されるもの',
        items: [
          '電話番号、プロフィール、履歴書、エントリーシート、写真、動画、ブックマーク、設定、端末のトークン',
          '応募時に提出した履歴書とエントリーシートのコピー',
          '送ったメッセージ、オファー、「話したい」の本文と画像（相手には「退会したユーザー」と表示されます）',
          '進行中のオファー、応募、面談、イベントの予約（すべて終了します）',
        ],
      },
      {
        heading: '残るもの',
        items: [
          'アカウントや応募、トークがあったことの記録と、通報の理由（氏名や電話番号は含みません）',
          '利用停止中のアカウントの場合、電話番号（90日間保存され、その間は再登録できません）',
          'ほかの人が書いた内容と、企業が削除前に保存したファイル',
          '採用担当者の場合は、企業ページ、募集、イベント（掲載を終了した会社は、会社名、ロゴ、基本情報、終了した募集とイベントのみ）',
        ],
      },
      {
        heading: '削除の時期',
        items: [
          'アカウントはすぐに利用できなくなり、利用停止中でなければ、同じ電話番号で新しく登録できるようになります。データは通常数分以内に、採用担当者の未送信の画像は8日以内に消去されます。',
        ],
      },
    ],
  },
};
