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
};
