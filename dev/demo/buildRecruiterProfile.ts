import type { RecruiterProfile } from '@engawa/core';
import { type DemoRecruiter, getRecruiterId } from './content/staff';
import type { Seeder } from './Seeder';

export function buildRecruiterProfile({ getText }: Seeder, recruiter: DemoRecruiter): RecruiterProfile {
  return {
    displayName: getText(recruiter.name),
    title: getText(recruiter.title),
    photoKey: `recruiters/${getRecruiterId(recruiter)}/photo.jpg`,
  };
}
