export const students = {
  discover: 'Discover',
  sentOffers: 'Sent offers',
  scanQr: "Scan a résumé's QR code",
  searchPlaceholder: 'School or keyword',
  findStudents: 'Find students',
  notificationPrompt: 'Hear right away when a student asks to talk.',
  shortGradYear: '{{year}}',
  mediaCount_one: '{{count}} photo or video',
  mediaCount: '{{count}} photos and videos',
  filters: { gradYear: 'Class', criteria: 'Criteria', location: 'Location', jobHuntStatus: 'Status' },
  empty: {
    all: {
      title: 'No students yet',
      message: 'Students appear here once they show their profile to companies.',
      action: 'Check again',
    },
    filtered: { title: 'No students match', action: 'Clear filters' },
    want_to_talk: {
      title: 'Nobody has asked yet',
      message: 'Students who tap Want to talk on your page appear here.',
    },
    offer: {
      title: 'No offers sent yet',
      message: 'Find a student you would like to meet, and tell them why.',
    },
  },
  detailTitle: 'Profile',
  media: 'Photos and videos',
  contactFootnote: 'Contact details and birth date come only with an application.',
  notTakingOffers: 'Not taking offers',
  relationship: {
    matched: "You're matched with this student.",
    received: 'Wants to talk with your company',
    sent: 'Your company has sent an offer',
    declined: "Declined your company's offer",
  },
  unavailable: { title: 'Profile not available', message: 'This student may have hidden it or left Engawa.' },
  preview: {
    title: 'How companies see you',
    edit: 'Edit résumé',
    visible:
      'Companies see this. Your birth date, gender and contact details are shared only when you apply.',
    hidden: 'Your profile is hidden. Only companies that you contact or apply to see this.',
    incomplete: "Companies can't find you until you add your name, school and graduation year.",
  },
};
