import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  search: 'さがす',
  offers: 'オファー',
  talk: 'トーク',
  resume: '履歴書',
  myPage: 'マイページ',
  students: '学生',
  applications: '応募',
  company: '会社',
  discard: {
    title: '変更を破棄しますか？',
    message: 'この画面での変更はまだ保存されていません。',
    confirm: '破棄する',
    cancel: '編集を続ける',
  },
};
