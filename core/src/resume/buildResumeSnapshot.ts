import { type Resume, type ResumeSnapshot, resumeSnapshotSchema } from './studentProfile';

/** Leaves out the other fields of a profile, such as `qrToken`. */
export function buildResumeSnapshot(resume: Resume, phone: string): ResumeSnapshot {
  return resumeSnapshotSchema.parse({ ...resume, phone });
}
