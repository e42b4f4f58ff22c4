import type { LegalText } from './LegalText';

export const TERMS_TEXT: LegalText = {
  en: {
    title: 'Terms of use',
    introduction:
      'These terms are between you and the operator named below ("we"). You agree to them when you sign up.',
    sections: [
      {
        heading: 'What Engawa is',
        items: [
          'Engawa lets students and company recruiters find each other, talk, and send and review applications. It is free for students. We are not the employer, take no part in hiring decisions, and do not promise a reply, an interview or a job. An "Offer" is an invitation to talk, not a job offer.',
        ],
      },
      {
        heading: 'Your account',
        items: [
          'You log in with a code sent to your own mobile number. Never share the code.',
          'Give true information about yourself. If you are under 18, ask a parent or guardian first.',
          'A recruiter joins with an invite from their company, and acts on its behalf.',
        ],
      },
      {
        heading: 'If you recruit',
        items: [
          'Keep your company page and postings accurate and current, with the working conditions that the law requires.',
          "Use a student's information only to recruit for your own company. That includes résumés and lists that you export.",
          'Say whether a meeting is a casual chat or part of the selection.',
        ],
      },
      {
        heading: 'What is not allowed',
        items: [
          'Harassment, threats or discrimination, and pressing a student to stop looking elsewhere.',
          'False information, or posing as someone else.',
          'Spam, sales, scams, and recruiting for anything unlawful.',
          "Sexual or violent content, and content that infringes someone's rights.",
          "Collecting other users' information in bulk, or interfering with the service.",
        ],
      },
      {
        heading: 'What you write and upload',
        items: [
          'It stays yours. You allow us to store it and to show it as the privacy policy describes, only to run Engawa. Upload only what you have the right to share.',
        ],
      },
      {
        heading: 'Blocking, reports and suspension',
        items: [
          'You can block or report from a chat, a company page or a student profile. We review reports, and may suspend a user or a company that breaks these terms, or close that company. A suspended user can still export their data, delete their account and write to us.',
        ],
      },
      {
        heading: 'Availability and liability',
        items: [
          'Engawa may be unavailable during maintenance or heavy load. Companies are responsible for their postings, and users for what they say to each other. Nothing here limits a liability that the law does not allow us to limit.',
        ],
      },
      {
        heading: 'Leaving, changes and law',
        items: [
          'You can delete your account at any time. We publish changes to these terms on this page before they apply. The law of Japan governs them.',
        ],
      },
    ],
  },
  ja: {
    title: '利用規約',
    introduction:
      'この規約は、ページ末尾に記載の運営者と利用者との間の取り決めです。登録した時点で、この規約に同意したものとします。',
    sections: [
      {
        heading: 'Engawaについて',
        items: [
          'Engawaは、学生と企業の採用担当者が出会い、話し、応募や選考を進めるためのサービスです。学生は無料で利用できます。運営者は雇用主ではなく、採否の判断には関わりません。返信、面接、採用を保証するものでもありません。「オファー」はトークへのお誘いであり、内定ではありません。',
        ],
      },
      {
        heading: 'アカウント',
        items: [
          'ご自身の携帯電話番号に届く認証コードでログインします。コードはほかの人に教えないでください。',
          '正しい情報を登録してください。18歳未満の方は、保護者の同意を得てからご利用ください。',
          '採用担当者は所属企業の招待で参加し、その企業の担当者として利用します。',
        ],
      },
      {
        heading: '採用担当者の方へ',
        items: [
          '企業ページと募集は正確かつ最新の内容に保ち、法令で定められた労働条件を明示してください。',
          '学生の情報は、自社の採用活動にのみ使用してください。出力した履歴書や応募者一覧も同様です。',
          '面談を提案するときは、カジュアル面談か選考かを明示してください。',
        ],
      },
      {
        heading: '禁止事項',
        items: [
          'ハラスメント、脅迫、差別、就職活動の終了を迫る行為',
          '虚偽の情報の掲載、なりすまし',
          'スパム、営業・勧誘、詐欺、違法な業務の募集',
          '性的・暴力的な内容や、他人の権利を侵害する内容の投稿',
          'ほかの利用者の情報を大量に収集する行為、サービスの運営を妨げる行為',
        ],
      },
      {
        heading: '投稿した内容の権利',
        items: [
          '文章、写真、動画の権利は利用者に帰属します。運営者はEngawaを提供する目的に限り、これらを保存し、プライバシーポリシーに記載の範囲で表示します。共有する権利のあるものだけを投稿してください。',
        ],
      },
      {
        heading: 'ブロック・通報・利用停止',
        items: [
          'トーク、企業ページ、学生のプロフィールから、ブロックや通報ができます。運営者は通報を確認し、この規約に違反した利用者や企業の利用を停止、または企業の掲載を終了することがあります。利用停止中も、データの書き出し、アカウントの削除、運営者への連絡はできます。',
        ],
      },
      {
        heading: 'サービスの提供と責任',
        items: [
          'メンテナンスやアクセスの集中により、一時的に利用できないことがあります。募集の内容は各企業が、やりとりの内容は各利用者が責任を負います。この規約は、法令上制限できない運営者の責任を制限するものではありません。',
        ],
      },
      {
        heading: '退会・規約の変更・準拠法',
        items: [
          'アカウントはいつでも削除できます。この規約を変更するときは、適用前にこのページでお知らせします。この規約は日本法に準拠します。',
        ],
      },
    ],
  },
};
