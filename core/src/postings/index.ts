export * from './contracts';
export * from './posting';
export * from './postingForm';
export * from './postingFormValues';
