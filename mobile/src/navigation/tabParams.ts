export type StudentTabParams = {
  Search: undefined;
  Offers: { segment?: 'offer' | 'want_to_talk' } | undefined;
  Talk: undefined;
  Resume: undefined;
  MyPage: undefined;
};

export type RecruiterTabParams = {
  Students: { segment?: 'discover' | 'want_to_talk' | 'offer' } | undefined;
  Applications: undefined;
  Talk: undefined;
  Company: undefined;
};
