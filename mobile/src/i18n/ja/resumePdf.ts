import type { resumePdf as english } from '../en/resumePdf';

export const resumePdf: typeof english = {
  title: 'プレビュー',
  previewLabel: '履歴書のプレビュー',
  export: 'PDFを出力',
  template: { rirekisho: '履歴書', english: '英文' },
  yearStyle: { western: '西暦', era: '和暦' },
  photoFailed: '写真を読み込めなかったため、写真欄は空欄になります。',
  invalidSection: '「{{section}}」に修正が必要な項目があり、最新の変更は反映されていません。',
  incompleteSection: '「{{section}}」に未入力の項目があります。',
  hidden: {
    title: 'このままではQRコードが開けません',
    message:
      'プロフィールが非公開のため、履歴書のQRコードを読み取っても写真や動画は表示されません。公開すると、企業からオファーも届くようになります。',
    confirm: '公開する',
    cancel: '非公開のまま',
  },
};
