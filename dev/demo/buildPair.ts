import type { Pair } from '@engawa/core';
import { COMPANIES, type CompanyId } from './content/companies';
import { type StudentId, STUDENTS } from './content/students';
import type { Seeder } from './Seeder';

export function buildPair({ getText }: Seeder, companyId: CompanyId, studentId: StudentId): Pair {
  return {
    companyId,
    companyName: getText(COMPANIES[companyId].name),
    companyLogoKey: `companies/${companyId}/logo.jpg`,
    studentId,
    studentName: getText(STUDENTS[studentId].name),
    studentPhotoKey: `students/${studentId}/photo.jpg`,
  };
}
