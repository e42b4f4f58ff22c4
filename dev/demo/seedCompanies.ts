import { companySchema, recruiterSchema } from '@engawa/core';
import { buildRecruiterProfile } from './buildRecruiterProfile';
import { COMPANIES, COMPANY_IDS, type CompanyId } from './content/companies';
import { getRecruiterId, STAFF } from './content/staff';
import { uploadClip, uploadPicture } from './demoFiles';
import { drawLogo } from './pictures/drawLogo';
import { drawPortrait } from './pictures/drawPortrait';
import { buildPhoneNumber, seedAccount } from './seedAccount';
import type { Seeder } from './Seeder';
import { getReplyTimeDays } from './seedInterests';

const COMPANY_COUNT_WITH_VIDEO = 8;

async function seedStaff(seeder: Seeder, companyId: CompanyId, companyIndex: number): Promise<void> {
  for (const [index, recruiter] of STAFF[companyId].entries()) {
    const id = getRecruiterId(recruiter);
    const isAdmin = index === 0;
    await uploadPicture(
      seeder.context.objectStorage,
      `recruiters/${id}/photo`,
      drawPortrait(id, recruiter.hair),
    );
    const phone = buildPhoneNumber(1_000 + companyIndex * 10 + index);
    await seedAccount(seeder, { id, phone, role: 'recruiter', companyId, isAdmin });
    seeder.addDocument(`recruiters/${id}`, recruiterSchema, {
      ...buildRecruiterProfile(seeder, recruiter),
      companyId,
      isAdmin,
    });
  }
}

async function seedCompany(seeder: Seeder, companyId: CompanyId, index: number): Promise<void> {
  const { objectStorage } = seeder.context;
  const { name, tagline, overview, intro, logoPath, ...facts } = COMPANIES[companyId];
  const logo = await uploadPicture(
    objectStorage,
    `companies/${companyId}/logo`,
    drawLogo(companyId, logoPath),
  );
  const video =
    index < COMPANY_COUNT_WITH_VIDEO
      ? await uploadClip(objectStorage, `companies/${companyId}/intro`, index === 0 ? 'river' : 'town')
      : null;
  seeder.addDocument(`companies/${companyId}`, companySchema, {
    ...facts,
    name: seeder.getText(name),
    tagline: seeder.getText(tagline),
    overview: seeder.getText(overview),
    intro: seeder.getText(intro),
    website: `https://${companyId}.example`,
    logoKey: logo.storageKey,
    coverKey: null,
    introVideoKey: video?.storageKey ?? null,
    status: 'active',
    replyTimeDays: getReplyTimeDays(seeder, companyId),
    createdAt: seeder.getTime({ day: -90 - index, time: '10:00' }),
  });
  await seedStaff(seeder, companyId, index);
}

export async function seedCompanies(seeder: Seeder): Promise<void> {
  await Promise.all(COMPANY_IDS.map((companyId, index) => seedCompany(seeder, companyId, index)));
}
