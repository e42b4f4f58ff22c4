/** The messages of form schemas. `mobile/src/i18n` maps each to the text beside the field. */
export type ValidationCode =
  | 'invalid'
  | 'required'
  | 'too_long'
  | 'mobile_number'
  | 'invite_code'
  | 'date'
  | 'month'
  | 'date_order'
  | 'past_date'
  | 'birth_date'
  | 'year'
  | 'number'
  | 'kana'
  | 'email'
  | 'postal_code'
  | 'url';
