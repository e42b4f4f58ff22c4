export const qr = {
  title: 'Your QR code',
  codeLabel: 'QR code that opens your photos and videos',
  explanation: 'Anyone who scans it sees your initial, photos and videos, and nothing else.',
  explanationWithoutMedia: 'Add photos or videos to your résumé, and anyone who scans this will see them.',
  hiddenNotice:
    'Your profile is hidden, so this code shows “not available”. Making it visible also lets companies find you.',
  shareLink: 'Share link',
  openPage: 'See what it opens',
  regenerate: {
    action: 'Regenerate code',
    hint: 'If it reached the wrong person',
    title: 'Regenerate your code?',
    message: "Codes you've printed and links you've shared will stop working for good.",
    confirm: 'Regenerate',
    done: 'You have a new code. Export your PDF again to use it.',
  },
  visibility: {
    title: 'Visible to companies',
    on: 'Offers and your QR are on',
    off: 'Offers and your QR are off',
    show: 'Make my profile visible',
    shown: 'Your profile is visible',
    hide: 'Hide profile',
    hidden: 'Your profile is hidden',
    hideTitle: 'Hide your profile?',
    hideMessage:
      "Printed QR codes stop working and new offers stop until you turn this back on. Companies you've applied to, asked to talk or matched with can still see you.",
  },
  scan: {
    title: 'Scan QR',
    instruction: 'Point the camera at the QR code on an Engawa résumé.',
    foreignCode: "That isn't an Engawa code. Try the one on a résumé.",
    deniedMessage: 'To scan a code, allow Engawa to use the camera in Settings.',
  },
};
