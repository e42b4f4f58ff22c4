import { expect, it } from 'vitest';
import { buildResume } from '../../../test/support/builders';
import { buildCompanyProfileView } from './companyProfileView';

const profile = {
  ...buildResume(),
  id: 'student',
  isSetupComplete: true,
  visible: true,
  qrToken: 'token',
  revisions: {},
  updatedAt: 0,
};

it.each(['birthDate', 'gender', 'postalCode', 'address', 'email', 'motivation', 'requests', 'qrToken'])(
  'omits %s',
  (field) => {
    expect(buildCompanyProfileView(profile)).not.toHaveProperty(field);
  },
);

it('includes the name and school', () => {
  expect(buildCompanyProfileView(profile)).toMatchObject({
    fullName: profile.fullName,
    school: profile.school,
  });
});
