import { getMissingApplicationFields } from './requiredFields';
import type { Resume } from './studentProfile';

/** In display order. Each is edited, saved and revised separately. */
export const RESUME_SECTIONS = [
  'basicInfo',
  'education',
  'workHistory',
  'qualifications',
  'selfPr',
  'jobHuntStatus',
  'criteria',
  'motivation',
] as const;
export type ResumeSectionName = (typeof RESUME_SECTIONS)[number];
export type RequiredSectionName = Exclude<ResumeSectionName, 'motivation'>;

const REQUIRED_SECTIONS = RESUME_SECTIONS.filter((section) => section !== 'motivation');

const COMPLETION_CHECKS: Record<ResumeSectionName, (resume: Resume) => boolean> = {
  basicInfo: (resume) => getMissingApplicationFields(resume).length === 0,
  education: (resume) => resume.education.length > 0,
  workHistory: (resume) => resume.workHistory.length > 0 || resume.hasNoWorkHistory,
  qualifications: (resume) => resume.qualifications.length > 0 || resume.hasNoQualifications,
  selfPr: (resume) => resume.selfPr.trim() !== '',
  jobHuntStatus: (resume) => resume.jobHuntStatus !== null,
  criteria: (resume) => resume.criteria.length > 0,
  motivation: (resume) => `${resume.motivation}${resume.requests}`.trim() !== '',
};

export function isSectionComplete(resume: Resume, section: ResumeSectionName): boolean {
  return COMPLETION_CHECKS[section](resume);
}

export interface ResumeProgress {
  completeCount: number;
  sectionCount: number;
  /** Null once every required section is complete. */
  nextSection: RequiredSectionName | null;
}

/** `motivation` is optional and does not count. */
export function getResumeProgress(resume: Resume): ResumeProgress {
  const incompleteSections = REQUIRED_SECTIONS.filter((section) => !isSectionComplete(resume, section));
  return {
    completeCount: REQUIRED_SECTIONS.length - incompleteSections.length,
    sectionCount: REQUIRED_SECTIONS.length,
    nextSection: incompleteSections[0] ?? null,
  };
}
