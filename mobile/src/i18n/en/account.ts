// `student` and `recruiter` name the reader: a student blocks a company, and a recruiter a student.
export const account = {
  changePhone: 'Change phone number',
  contactTitle: 'Questions about your data?',
  safetyMenu: 'Report or block',
  legal: {
    consent: 'By continuing, you agree to the terms and the privacy policy.',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
  },
  export: {
    title: 'Export my data',
    subtitle: 'A file with what you saved and sent. Its photo and video links work for {{hours}} hours.',
  },
  closure: {
    blocked: 'This ended because contact between you was turned off.',
    student_deleted: 'This ended because the student deleted their account.',
    company_closed: 'This ended because the company left Engawa.',
    suspended: 'This ended because an account was suspended.',
    recruiter_unavailable: 'This ended because the recruiter is no longer available.',
  },
  block: {
    action: 'Block',
    done: 'Blocked',
    student: {
      label: 'Block this company',
      title: 'Block this company?',
      message:
        "It can't find your profile, send you offers or message you. Open offers, meetings and event reservations are cancelled. It keeps applications you have sent. You can unblock it in Privacy and account.",
      notice: 'You blocked this company.',
    },
    recruiter: {
      label: 'Block this student',
      title: 'Block this student?',
      message:
        "For your whole company: they leave your search and can't message you or apply. Open offers, meetings and event reservations are cancelled. You can unblock them in Privacy and account.",
      notice: 'Your company blocked this student.',
    },
  },
  unblock: {
    action: 'Unblock',
    done: 'Unblocked',
    student: {
      title: 'Unblock this company?',
      message: 'It can see your profile and contact you again. What was cancelled stays cancelled.',
    },
    recruiter: {
      title: 'Unblock this student?',
      message: 'They can contact your company and apply again. What was cancelled stays cancelled.',
    },
  },
  blockList: {
    blockedOn: 'Blocked {{date}}',
    student: {
      title: 'Blocked companies',
      introduction: "These companies can't find your profile or contact you.",
      emptyTitle: 'No blocked companies',
      emptyMessage: 'You can block one from the menu at the top of its page, or of your chat.',
    },
    recruiter: {
      title: 'Blocked students',
      introduction: "These students can't contact your company or apply. Your colleagues share this list.",
      emptyTitle: 'No blocked students',
      emptyMessage: 'You can block one from the menu at the top of their profile, or of your chat.',
    },
  },
  report: {
    student: {
      title: 'Report this company',
      introduction:
        "The company isn't told who reported it. To check your report, we may read your chat with it.",
    },
    recruiter: {
      title: 'Report this student',
      introduction:
        "The student isn't told who reported them. To check your report, we may read your chat with them.",
    },
    reasonLabel: "What's wrong?",
    reasonMissing: 'Choose a reason.',
    reasons: {
      harassment: 'Harassment or discrimination',
      misleading: 'False or misleading information',
      spam: 'Spam, sales or a scam',
      inappropriate: 'Inappropriate photo or video',
      other: 'Something else',
    },
    comment: 'Details',
    commentExample: 'What happened, and when?',
    send: 'Send report',
    sentTitle: 'Thanks for telling us',
    sentMessage: "We'll look into it, and suspend accounts that break the terms.",
    blockHint: "A report doesn't stop them from contacting you. A block does.",
  },
  deletion: {
    title: 'Delete account',
    introduction: "This can't be undone. You can sign up again with the same number, as a new account.",
    suspendedIntroduction:
      "This can't be undone. Because this account is suspended, we keep its number for 90 days, and it can't sign up again until then.",
    deletedHeading: 'What goes',
    keptHeading: 'What stays',
    student: {
      profile: 'Your profile, résumé, entry sheets, photos and videos, and the copies in your applications',
      messages: 'The text and images of your messages. Companies see “deleted user”',
      plans: 'Open offers, applications, meetings and event reservations. Your QR code stops working',
      kept: 'What recruiters wrote to you, and files that a company has already saved.',
    },
    recruiter: {
      profile: 'Your name, job title and photo',
      messages: 'The text and images of your messages and offers. Students see “deleted user”',
      plans: 'Your unanswered offers and upcoming meetings',
      kept: "The company's page, postings and events. Your colleagues carry on its chats.",
    },
    closesCompany:
      "You're your company's only member, so it closes too. Its page, postings, events and chats all end.",
    keptAfterClosure: "The company's name and logo, and its closed postings, in students' histories.",
    action: 'Delete my account',
    closeAndDelete: 'Close company and delete',
    confirmTitle: 'Delete your account?',
    confirmClosureTitle: 'Close the company and delete your account?',
    confirmMessage: "Your profile, files and messages are erased, and you're logged out on every device.",
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
    handover: {
      title: 'Hand over first',
      message: "You're your company's only admin. Make a colleague an admin, then come back here.",
      action: 'Choose a new admin',
    },
  },
};
