import type { resume as english } from '../en/resume';

export const resume: typeof english = {
  drafts: {
    saved: '保存済み',
    saving: '保存中',
    notSaved: '未保存',
    offline: '変更はこの端末に残っています。オンラインに戻ると自動で保存されます。',
    keptOnDevice: '入力した内容はこの端末に残っています。',
    conflict: '別の端末でも変更されています。どちらの内容を残しますか？',
    replace: '置き換える',
    keepDraft: {
      label: 'この端末の内容を残す',
      title: 'この端末の内容を残しますか？',
      message: '別の端末で変更した内容は上書きされます。',
    },
    useStored: {
      label: '別の端末の内容を使う',
      title: '別の端末の内容を使いますか？',
      message: 'この端末の未保存の変更は失われます。',
    },
  },
};
