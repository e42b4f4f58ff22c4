import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  invalid: '入力内容を確認してください',
  required: '入力してください',
  too_long: '文字数の上限を超えています',
  mobile_number: '携帯電話番号を入力してください',
  invite_code: '招待コードは12文字の英数字です',
  date: '「2005/4/1」のように年から入力してください',
  month: '「2024/4」のように年と月を入力してください',
  date_order: '終了は開始以降の日付にしてください',
  past_date: '過去の日時は指定できません',
  duplicate_time: 'この日時はすでに候補にあります',
  booked_time: 'この時間には別の面談があります',
  birth_date: '生まれた年を確認してください',
  year: '「2017」のように西暦で入力してください',
  number: '整数で入力してください',
  character_limit: '1〜2,000の数字を入力してください',
  kana: 'ひらがなかカタカナで入力してください',
  email: '「name@example.com」の形式で入力してください',
  postal_code: '「100-0001」のように7桁で入力してください',
  url: '「https://example.com」の形式で入力してください',
};
