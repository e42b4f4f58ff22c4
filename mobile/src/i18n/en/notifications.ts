export const notifications = {
  title: 'Notifications',
  turnOn: 'Turn on',
  undeterminedMessage: "Notifications aren't on for this phone yet.",
  deniedTitle: 'Notifications are off',
  deniedMessage:
    "Open your phone's settings, choose Notifications and allow Engawa. Until then, the badges on the tabs still show what's new.",
  openSettings: 'Open settings',
  footnote: "These apply to all your devices. The badges on the tabs always show what's new.",
  kinds: {
    offer: { title: 'Offers', subtitle: 'A company invites you to talk' },
    want_to_talk: { title: 'Want to talk', subtitle: 'A student asks to talk' },
    match: { title: 'Matches', subtitle: 'A new chat opens' },
    application: { title: 'Applications', subtitle: 'A student applies, withdraws or answers' },
    application_status: { title: 'Application updates', subtitle: 'Your application status changes' },
    message: { title: 'Messages', subtitle: 'Someone writes to you' },
    meeting: { title: 'Meetings', subtitle: 'A time is suggested or settled' },
    event: { title: 'Events', subtitle: 'A reserved event changes' },
  },
};
