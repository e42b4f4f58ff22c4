export * from './answerWarnings';
export * from './composeDraft';
export * from './findCompanyNames';
export * from './listReusableAnswers';
export * from './writingTopics';
