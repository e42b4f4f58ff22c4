export const navigation = {
  search: 'Search',
  offers: 'Offers',
  talk: 'Talk',
  resume: 'Résumé',
  myPage: 'My page',
  students: 'Students',
  applications: 'Applications',
  company: 'Company',
};
