import type { qr as english } from '../en/qr';

export const qr: typeof english = {
  title: 'マイQRコード',
  codeLabel: 'あなたの写真・動画を開くQRコード',
  explanation: '読み取った人に表示されるのは、名前の頭文字と写真・動画だけです。',
  explanationWithoutMedia: '履歴書に写真や動画を追加すると、読み取った人に見てもらえます。',
  hiddenNotice:
    'プロフィールが非公開のため、読み取っても表示されません。公開すると、企業の検索にも表示されます。',
  shareLink: 'リンクを共有',
  openPage: '表示されるページを見る',
  regenerate: {
    action: 'QRコードを再発行',
    hint: '意図しない相手に渡ったときに',
    title: 'QRコードを再発行しますか？',
    message: '印刷済みのQRコードや共有したリンクは使えなくなります。元には戻せません。',
    confirm: '再発行する',
    done: '再発行しました。PDFはもう一度出力してください。',
  },
  visibility: {
    title: '企業に公開',
    on: 'オファーとQRコードが有効です',
    off: 'オファーとQRコードは停止中です',
    show: 'プロフィールを公開する',
    shown: 'プロフィールを公開しました',
    hide: '非公開にする',
    hidden: 'プロフィールを非公開にしました',
    hideTitle: 'プロフィールを非公開にしますか？',
    hideMessage:
      '公開に戻すまで、印刷済みのQRコードは使えず、新しいオファーも届きません。応募先や「話したい」を送った企業、マッチした企業には引き続き表示されます。',
  },
  scan: {
    title: 'QRコードを読み取る',
    instruction: 'Engawaの履歴書にあるQRコードにカメラを向けてください。',
    foreignCode: 'EngawaのQRコードではありません。履歴書のコードをお試しください。',
    deniedMessage: 'QRコードを読み取るには、設定でカメラの使用を許可してください。',
  },
};
