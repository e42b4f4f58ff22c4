// A topic's four `example` texts are shown one by one under its prompts, and joined as its example answer.
export const guidance = {
  hintsTitle: 'A good answer covers',
  usualLimit: 'Usually up to {{limit}} characters',
  showExample: 'See an example',
  hideExample: 'Hide the example',
  startPrompts: 'Draft it with four questions',
  promptsIntro: 'A sentence or two is enough. Your answers become your first draft.',
  yourAnswer: 'Your answer',
  forExample: 'For example',
  seeDraft: 'See my draft',
  draftTitle: 'Your first draft',
  draftIntro: 'Every word is yours. You can polish it next.',
  draftEmpty: 'Answer at least one question to get a draft.',
  useDraft: 'Use this draft',
  selfPrAdded: 'Your self-PR is on your résumé',
  replace: {
    title: 'Replace what you wrote?',
    message: 'Your current text will be lost.',
    confirm: 'Replace',
  },
  reuse: {
    label: 'Reuse an earlier answer',
    empty: 'Answers that you write on any sheet will appear here.',
    resume: 'Your résumé',
    source_one: '{{sheetTitle}} · {{count}} character',
    source_other: '{{sheetTitle}} · {{count, number}} characters',
  },
  warnings: {
    unanswered: 'Not answered yet.',
    overLimit_one: '{{count}} character over the limit. Shorten it to send it.',
    overLimit_other: '{{count, number}} characters over the limit. Shorten it to send it.',
    tooShort_one: 'A little short. {{count}} more character would reach 80% of the limit.',
    tooShort_other: 'A little short. {{count, number}} more characters would reach 80% of the limit.',
    otherCompany: 'This names {{companyName}}. Is it left over from another sheet?',
    spokenHonorific: '御社 is for speaking. In writing, use 貴社.',
  },
  generalHints: {
    point: 'Your answer, in one sentence',
    background: 'Your reason',
    action: 'An experience that shows it',
    result: 'What it means to you now',
  },
  topics: {
    selfPr: {
      name: 'Self-PR',
      question: 'Tell us about yourself (self-PR).',
      point: {
        hint: 'One strength, in one sentence',
        prompt: 'What do people rely on you for?',
        example: 'My strength is noticing when someone is stuck.',
      },
      background: {
        hint: 'A time when it was needed',
        prompt: 'When did that come in useful?',
        example:
          'At the supermarket where I work, new cashiers were too shy to ask for help, and several left within a month.',
      },
      action: {
        hint: 'What you did, and what changed',
        prompt: 'What did you do, and what changed?',
        example:
          'I began asking each one what had been hard that day, and put the answers on a card by the till. All five who joined this year have stayed.',
      },
      result: {
        hint: 'How you will use it at work',
        prompt: 'How would you use it at work?',
        example: 'At work, too, I want to be the person who asks first.',
      },
    },
    effort: {
      name: 'What you worked hardest at',
      question: 'What did you work hardest on as a student?',
      point: {
        hint: 'Your point, in one sentence',
        prompt: 'What did you put time into? Something ordinary is fine.',
        example: 'I worked hardest at shortening the lunch queue at my café job.',
      },
      background: {
        hint: 'The problem you met',
        prompt: 'What was difficult about it?',
        example: 'Customers waited ten minutes, and some gave up and left.',
      },
      action: {
        hint: 'What you did about it',
        prompt: 'What did you do about it yourself?',
        example:
          'I watched for a week and saw that most only started choosing at the till, so I suggested handing out menus in the queue. The wait fell to five minutes.',
      },
      result: {
        hint: 'What you learned',
        prompt: 'What did you learn?',
        example: 'I learned to look for the cause before trying to work faster.',
      },
    },
    motivation: {
      name: 'Why this company',
      question: 'Why do you want to join us?',
      point: {
        hint: 'What you want to do there',
        prompt: 'What would you like to do at this company?',
        example: 'I want to help small shops keep their regular customers.',
      },
      background: {
        hint: 'The experience behind it',
        prompt: 'What made you care about that?',
        example:
          'The bakery where I work nearly closed when its owner ran out of time for anything but baking.',
      },
      action: {
        hint: 'Why this company and not another',
        prompt: 'What did you read or hear that drew you to them?',
        example:
          'Your recruiter told me that everyone spends a day a month in a customer’s shop. I have not heard that anywhere else.',
      },
      result: {
        hint: 'What you will bring',
        prompt: 'What could you bring?',
        example: 'After two years behind a counter, I can listen to owners in their own language.',
      },
    },
    studies: {
      name: 'Studies',
      question: 'What are you studying?',
      point: {
        hint: 'Your subject, in plain words',
        prompt: 'What do you study? Say it as you would to a friend.',
        example: 'I study why people use local buses, or do not.',
      },
      background: {
        hint: 'Why you chose it',
        prompt: 'Why did it interest you?',
        example: 'I chose it when my grandmother’s route was cut.',
      },
      action: {
        hint: 'How you went about it',
        prompt: 'What have you done for it?',
        example: 'For my seminar I interviewed 30 passengers and compared timetables.',
      },
      result: {
        hint: 'What you can do now',
        prompt: 'What can you do now that you could not before?',
        example: 'I can now test a guess against what people actually say.',
      },
    },
    strengths: {
      name: 'Strengths and weaknesses',
      question: 'What are your strengths and weaknesses?',
      point: {
        hint: 'One strength',
        prompt: 'What is one thing that you are good at?',
        example: 'My strength is that I prepare well.',
      },
      background: {
        hint: 'An example of it',
        prompt: 'When did it show?',
        example: 'As a tutor I solve every problem first, and my pupil has gained 20 points in maths.',
      },
      action: {
        hint: 'One honest weakness',
        prompt: 'What do you find hard?',
        example: 'My weakness is that I take too long when I work alone.',
      },
      result: {
        hint: 'What you do about it',
        prompt: 'What do you do to manage it?',
        example: 'So I now set a time limit, and show my work to someone when it is half done.',
      },
    },
    hobbies: {
      name: 'Hobbies',
      question: 'What are your hobbies?',
      point: { hint: 'What you enjoy', prompt: 'What do you enjoy doing?', example: 'I like to cook.' },
      background: {
        hint: 'How it started',
        prompt: 'How did it start?',
        example: 'I began when I left home.',
      },
      action: {
        hint: 'A detail or a number',
        prompt: 'How often, or how much?',
        example: 'I try a new dish every Sunday.',
      },
      result: {
        hint: 'What it gives you',
        prompt: 'What has it given you?',
        example: 'It has taught me to plan ahead.',
      },
    },
  },
};
