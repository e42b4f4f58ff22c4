import { randomBytes, randomInt } from 'node:crypto';
import {
  type Company,
  EMPTY_RESUME,
  type Posting,
  POSTING_TERMS,
  type Resume,
  type User,
} from '@engawa/core';

/** Unique across tests and runs, and valid as a component of a composite ID. */
export function generateId(prefix: string) {
  return `${prefix}-${randomBytes(6).toString('hex')}`;
}

/** A random Japanese mobile number, in E.164. */
export function generatePhoneNumber() {
  return `+8190${randomInt(10_000_000, 100_000_000)}`;
}

/** Converts an entity to the fields that Firestore stores: no `id`, and each `…At` instant as a date. */
export function toStoredFields<Entity extends { id: string }>({ id, ...fields }: Entity) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      name.endsWith('At') && typeof value === 'number' ? new Date(value) : value,
    ]),
  );
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: generateId('user'),
    phone: generatePhoneNumber(),
    role: 'student',
    companyId: null,
    removalReason: null,
    isAdmin: false,
    isSuspended: false,
    createdAt: Date.now(),
    lastActiveAt: Date.now(),
    deletedAt: null,
    ...overrides,
  };
}

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: generateId('company'),
    name: 'Aoba Robotics',
    tagline: 'Robots for small farms',
    intro: 'We are forty people who build harvesting robots.',
    overview: 'Designs and builds agricultural robots.',
    industry: 'it',
    prefecture: 'tokyo',
    foundedYear: 2015,
    employees: 40,
    website: 'https://aoba.example',
    logoKey: null,
    coverKey: null,
    introVideoKey: null,
    status: 'active',
    replyTimeDays: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildPosting(overrides: Partial<Posting> = {}): Posting {
  return {
    id: generateId('posting'),
    companyId: generateId('company'),
    status: 'open',
    title: 'Software engineer',
    jobType: 'engineering',
    employmentType: 'full_time',
    prefecture: 'tokyo',
    description: 'Write the software that steers our robots.',
    deadline: null,
    exclusive: false,
    isRemote: false,
    gradYears: [],
    internshipStartDate: null,
    internshipEndDate: null,
    terms: Object.fromEntries(POSTING_TERMS.map((term) => [term, `Terms of ${term}`])) as Posting['terms'],
    questions: [],
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

/** A résumé that is complete enough to apply with. */
export function buildResume(overrides: Partial<Resume> = {}): Resume {
  return {
    ...EMPTY_RESUME,
    fullName: 'Hana Sato',
    kana: 'さとう はな',
    birthDate: '2005-06-15',
    school: 'Minato University',
    faculty: 'Engineering',
    gradYear: 2028,
    prefecture: 'tokyo',
    ...overrides,
  };
}
