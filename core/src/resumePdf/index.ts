export * from './buildFileName';
export * from './buildResumeFileName';
export * from './buildResumeHtml';
export * from './pageLayout';
export * from './printableResume';
