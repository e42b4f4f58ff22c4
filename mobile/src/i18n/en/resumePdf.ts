export const resumePdf = {
  title: 'Preview',
  previewLabel: 'Résumé preview',
  export: 'Export PDF',
  template: { rirekisho: 'Japanese', english: 'English' },
  yearStyle: { western: 'Western', era: 'Era years' },
  photoFailed: "The photo didn't load, so its space is left blank.",
  invalidSection: '{{section}} has an entry to fix, so your latest changes to it are left out.',
  incompleteSection: '{{section}} still has blanks.',
  hidden: {
    title: "Your QR code won't open yet",
    message:
      'Your profile is hidden, so the code on this résumé shows “not available”. Making it visible also lets companies find you and send offers.',
    confirm: 'Make visible',
    cancel: 'Keep hidden',
  },
};
