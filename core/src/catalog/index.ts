export * from './industries';
export * from './jobTypes';
export * from './languages';
export * from './prefectureNames';
export * from './prefectures';
