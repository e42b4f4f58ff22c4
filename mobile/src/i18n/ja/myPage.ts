import type { myPage as english } from '../en/myPage';

export const myPage: typeof english = {
  settings: '設定',
  previewProfile: '企業からの見え方を確認',
  applications: '応募一覧',
  bookmarks: 'ブックマーク',
  notifications: '通知',
  language: '言語',
  deviceLanguage: '端末の設定に合わせる',
  privacyAndAccount: 'プライバシーとアカウント',
  upNext: {
    title: 'これからの予定',
    empty: '予定はまだありません',
    emptyDetail: 'ブックマークした募集の締切が表示されます',
    showAll: 'すべて見る（{{count}}件）',
    casual: '{{companyName}}とのカジュアル面談',
    interview: '{{companyName}}との選考面接',
    deadline: '「{{title}}」の締切',
    deadlineDetail: 'ブックマーク済み・未応募',
    offer: '{{companyName}}のオファーの期限',
    offerDetail: 'まだ返事をしていません',
  },
  firstSteps: {
    title: 'はじめの3ステップ',
    done: '完了',
    basicInfo: '基本情報を入力する',
    basicInfoDetail: '2分ほどで応募の準備ができます',
    selfPr: '自己PRの下書きを作る',
    selfPrDetail: '4つの質問に答えるだけです',
    findCompany: '話してみたい企業をさがす',
    findCompanyDetail: '「話したい」は応募ではないので、気軽にどうぞ',
  },
};
