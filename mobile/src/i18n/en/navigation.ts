export const navigation = {
  search: 'Search',
  offers: 'Offers',
  talk: 'Talk',
  resume: 'Résumé',
  myPage: 'My page',
  students: 'Students',
  applications: 'Applications',
  company: 'Company',
  discard: {
    title: 'Discard your changes?',
    message: "What you changed here hasn't been saved.",
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};
