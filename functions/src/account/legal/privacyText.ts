import type { LegalText } from './LegalText';

export const PRIVACY_TEXT: LegalText = {
  en: {
    title: 'Privacy policy',
    introduction:
      'What Engawa stores, who sees it, and how you take it with you or erase it. We show no ads and sell no data.',
    sections: [
      {
        heading: 'What we store',
        items: [
          'Your account: mobile number, role, and when you signed up and last used the app.',
          'Students: the profile and résumé that you fill in (name, birth date, address, email, gender, education, work, qualifications, self-PR and preferences), photos, videos, entry sheets and bookmarks.',
          'Recruiters: your name, job title, photo and company.',
          'What you do: offers, Want to talk, applications, messages and when you read them, meetings, event reservations, blocks and reports.',
          'Your language, notification settings and, if you allow notifications, a token for your device.',
          'To limit abuse: hashes of your number, login code and IP address, which expire within a day, and for 90 days the number of an account that was deleted while suspended. Our servers also log requests, with their IP address.',
          'Crash reports, with the device model, system version and an installation ID.',
        ],
      },
      {
        heading: 'Why',
        items: [
          'To log you in, to connect students with companies, to deliver applications, messages and notifications, to deal with abuse, and to fix faults.',
        ],
      },
      {
        heading: "Who sees a student's information",
        items: [
          'Your profile is hidden until you make it visible. Then recruiters can find it: your name, photo, school, graduation year, prefecture, education, work, qualifications, self-PR, job-hunt status, criteria, photos and videos.',
          'While it is hidden, a company sees it only if you applied to it, have a pending Want to talk with it, or have a chat with it.',
          'Only when you apply does that company get your birth date, gender, address, phone number and email, in a copy of your résumé, with any entry sheet that you attach. It can export them.',
          "While your profile is visible, anyone with your résumé's QR code sees your initial, photos and videos, without an account. You can void the code.",
          'When you reserve an event, its company sees your name and school.',
          "All of a company's recruiters can read its chat with you.",
        ],
      },
      {
        heading: "Who sees a recruiter's information",
        items: [
          'Logged-in users see your name, job title and photo, and never your phone number. Company pages and published postings are public.',
        ],
      },
      {
        heading: 'Who else handles it',
        items: [
          'Google (Firebase) runs our login, database, servers and crash reports, and may process data outside Japan. Photos and videos are kept in our file storage.',
          'An SMS gateway receives your number and login code.',
          "Apple or Google delivers notifications, which can hold a sender's name and the start of a message.",
          'We read a chat when we need to check a report. We disclose data to others only where the law requires it.',
        ],
      },
      {
        heading: 'On your device',
        items: [
          'The app saves drafts, unsent messages and recent lists, so that it works offline, and removes them when you log out. It uses the camera, microphone, photos and calendar only when you choose to.',
        ],
      },
      {
        heading: 'Your choices',
        items: [
          'Edit your profile, or hide it, at any time.',
          'Block a company or a student. A company keeps the applications that it has already received.',
          'Export your data or delete your account under Privacy and account. We keep your data until you delete it; "Delete your account", below, says what goes and what stays.',
          'For any other request about your data, or a complaint, write to us.',
        ],
      },
    ],
  },
  ja: {
    title: 'プライバシーポリシー',
    introduction:
      'Engawaが保存する情報、その公開範囲、書き出しや削除の方法をご説明します。広告の表示やデータの販売は行いません。',
    sections: [
      {
        heading: '保存する情報',
        items: [
          'アカウント：携帯電話番号、学生・採用担当者の区分、登録日時、最終利用日時',
          '学生：入力したプロフィールと履歴書（氏名、生年月日、住所、メールアドレス、性別、学歴、職歴、資格、自己PR、希望など）、写真、動画、エントリーシート、ブックマーク',
          '採用担当者：名前、担当・役職、写真、所属企業',
          '利用の記録：オファー、「話したい」、応募、メッセージと既読日時、面談、イベントの予約、ブロック、通報',
          '言語、通知の設定、通知を許可した場合は端末のトークン',
          '不正利用の防止：電話番号、認証コード、IPアドレスのハッシュ値（1日以内に失効）と、利用停止中に削除されたアカウントの電話番号（90日間）。サーバーのアクセスログにはIPアドレスが記録されます。',
          'クラッシュレポート：機種、OSのバージョン、インストールIDを含みます。',
        ],
      },
      {
        heading: '利用目的',
        items: [
          'ログイン、学生と企業のマッチング、応募・メッセージ・通知の送信、不正利用への対応、不具合の修正のために利用します。',
        ],
      },
      {
        heading: '学生の情報の公開範囲',
        items: [
          'プロフィールは、ご自身で公開するまで非公開です。公開すると、採用担当者が氏名、証明写真、学校、卒業年、都道府県、学歴、職歴、資格、自己PR、就活状況、企業選びの軸、写真・動画を閲覧できます。',
          '非公開の間は、応募した企業、「話したい」を送って返事待ちの企業、トークのある企業だけが閲覧できます。',
          '生年月日、性別、住所、電話番号、メールアドレスは、応募したときに限り、履歴書のコピーとして、添付したエントリーシートとともに応募先へ提供されます。応募先はこれらをファイルに出力できます。',
          'プロフィールの公開中は、履歴書のQRコードを読み取った人が、アカウントなしで名前の頭文字と写真・動画を閲覧できます。QRコードは無効にできます。',
          'イベントを予約すると、主催企業に氏名と学校名が表示されます。',
          'トークは、その企業の採用担当者全員が閲覧できます。',
        ],
      },
      {
        heading: '採用担当者の情報の公開範囲',
        items: [
          '名前、担当・役職、写真は、ログインした利用者に表示されます。電話番号は表示されません。企業ページと公開した募集は、誰でも閲覧できます。',
        ],
      },
      {
        heading: '委託先と第三者への提供',
        items: [
          'ログイン、データベース、サーバー、クラッシュレポートにはGoogle（Firebase）を利用しており、データが国外で処理されることがあります。写真と動画は、運営者が管理するストレージに保存します。',
          'SMSの送信事業者に、電話番号と認証コードを提供します。',
          '通知はAppleまたはGoogleを経由して届きます。通知には送信者の名前やメッセージの冒頭が含まれることがあります。',
          '通報の確認に必要な場合、運営者がトークを閲覧します。これら以外の第三者には、法令に基づく場合を除き提供しません。',
        ],
      },
      {
        heading: '端末に保存する情報',
        items: [
          'オフラインでも使えるよう、下書き、未送信のメッセージ、最近表示した一覧を端末に保存し、ログアウト時に消去します。カメラ、マイク、写真、カレンダーは、ご自身で操作したときにだけ使用します。',
        ],
      },
      {
        heading: 'ご自身でできること',
        items: [
          'プロフィールはいつでも編集したり、非公開にしたりできます。',
          '企業や学生をブロックできます。提出済みの応募書類は企業に残ります。',
          '「プライバシーとアカウント」から、データの書き出しとアカウントの削除ができます。データは削除するまで保存されます。削除されるものと残るものは「アカウントの削除」のページをご覧ください。',
          'その他の開示・訂正・利用停止のご請求や苦情は、下記までご連絡ください。',
        ],
      },
    ],
  },
};
