export const resume = {
  drafts: {
    saved: 'Saved',
    saving: 'Saving',
    notSaved: 'Not saved',
    offline: "Your changes are on this phone. They'll be saved when you're back online.",
    keptOnDevice: 'What you wrote is still on this phone.',
    conflict: 'This was also changed on another device. Which version do you want to keep?',
    replace: 'Replace',
    keepDraft: {
      label: 'Keep this version',
      title: 'Keep this version?',
      message: 'It replaces the changes made on the other device.',
    },
    useStored: {
      label: "Use the other device's version",
      title: "Use the other device's version?",
      message: 'The unsaved changes on this phone will be lost.',
    },
  },
};
