import { EMPTY_RESUME, type Resume } from '@engawa/core';
import { getSchoolYearStart } from './content/demoTime';
import {
  CERTIFICATES,
  DRIVING_LICENCE,
  FACULTIES,
  HIGH_SCHOOLS,
  MOTIVATION,
  PART_TIME_JOBS,
  STREET_ADDRESS,
  UNIVERSITIES,
} from './content/resumeRows';
import type { DemoStudent } from './content/students';
import type { Seeder } from './Seeder';

const AGE_AT_ENTRY = 18;

/** `index` varies the rows, and leaves some students without a job or a certificate. */
export function buildResume({ now, getText }: Seeder, student: DemoStudent, index: number): Resume {
  const entryYear = getSchoolYearStart(now) - student.schoolYear + 1;
  const school = getText(UNIVERSITIES[student.university]);
  const faculty = getText(FACULTIES[student.faculty]);
  const highSchool = HIGH_SCHOOLS[index % HIGH_SCHOOLS.length];
  const job = PART_TIME_JOBS[index % (PART_TIME_JOBS.length + 1)];
  const certificate = CERTIFICATES[index % (CERTIFICATES.length + 1)];
  return {
    ...EMPTY_RESUME,
    fullName: getText(student.name),
    kana: student.kana,
    birthDate: `${entryYear - AGE_AT_ENTRY - 1}-0${5 + (index % 5)}-${10 + (index % 19)}`,
    school,
    faculty,
    gradYear: entryYear + 4,
    prefecture: student.prefecture,
    address: getText(STREET_ADDRESS),
    education: [
      ...(highSchool
        ? [
            {
              id: 'high-school',
              school: getText(highSchool),
              from: `${entryYear - 3}-04-01`,
              to: `${entryYear}-03-01`,
            },
          ]
        : []),
      {
        id: 'university',
        school: `${school}${getText([', ', ' '])}${faculty}`,
        from: `${entryYear}-04-01`,
        to: `${entryYear + 4}-03-01`,
      },
    ],
    workHistory: job
      ? [
          {
            id: 'job',
            employer: getText(job.employer),
            position: getText(job.position),
            from: `${entryYear}-06-01`,
            to: null,
          },
        ]
      : [],
    hasNoWorkHistory: job === undefined,
    qualifications: [
      { id: 'licence', name: getText(DRIVING_LICENCE), obtained: `${entryYear}-09-01` },
      ...(certificate
        ? [{ id: 'certificate', name: getText(certificate), obtained: `${entryYear + 1}-02-01` }]
        : []),
    ],
    selfPr: getText(student.selfPr),
    motivation: getText(MOTIVATION),
    jobHuntStatus: student.jobHuntStatus,
    criteria: student.criteria,
  };
}
