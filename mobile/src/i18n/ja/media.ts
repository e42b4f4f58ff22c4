import type { media as english } from '../en/media';

export const media: typeof english = {
  title: '写真・動画',
  counts: '写真 {{imageCount}}/{{maxImageCount}}・動画 {{videoCount}}/{{maxVideoCount}}',
  galleryHint:
    'サークルや作品など、文章では伝えきれない魅力をアピールしましょう。QRコードから見てもらえます。動画は{{seconds}}秒・{{megabytes}}MBまでです。',
  videoHint: '{{seconds}}秒・{{megabytes}}MBまで',
  offlineHint: '写真や動画の追加には、インターネット接続が必要です。',
  video: '動画',
  itemLabel: { image: '写真 {{position}}', video: '動画 {{position}}' },
  addTitle: { any: '写真・動画を追加', image: '写真を追加', video: '動画を追加' },
  addField: '{{label}}を追加',
  chooseFromLibrary: 'ライブラリから選ぶ',
  capture: { image: '写真を撮る', video: '動画を撮る' },
  cameraDenied: {
    title: 'カメラへのアクセスがオフです',
    message: '設定でカメラの使用を許可するか、ライブラリから選んでください。',
  },
  openSettings: '設定を開く',
  upload: {
    progress: 'アップロード中 {{percentage}}%',
    failed: '失敗',
    failedLabel: 'アップロードできませんでした',
    cancel: 'アップロードを中止',
  },
  replace: '変更',
  remove: '削除',
  view: '全画面で見る',
  previous: '前へ',
  moveFirst: '先頭に移動',
  moveEarlier: 'ひとつ前に移動',
  moveLater: 'ひとつ後ろに移動',
  deleteTitle: { image: 'この写真を削除しますか？', video: 'この動画を削除しますか？' },
  deleteMessage: 'プロフィールとQRコードのページから消えます。提出済みの応募書類には残ります。',
  deleted: '削除しました',
  loadFailed: 'ファイルを読み込めませんでした。',
};
