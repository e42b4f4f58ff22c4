import type { Language } from '@engawa/core';
import type { ServerContext } from '../../functions/src/runtime/ServerContext';
import { seedApplications } from './seedApplications';
import { seedCompanies } from './seedCompanies';
import { seedConversations } from './seedConversations';
import { createSeeder } from './Seeder';
import { seedEvents } from './seedEvents';
import { seedInterests, seedOfferQuotas } from './seedInterests';
import { seedPostings } from './seedPostings';
import { seedBookmarks, seedEntrySheets } from './seedPrivateDocuments';
import { seedStudents } from './seedStudents';
import { seedThreads } from './seedThreads';

/** Writes source documents only. Triggers then build the search indexes and the thread summaries. */
export async function seedDemoData(context: ServerContext, language: Language): Promise<void> {
  const seeder = createSeeder(context, language);
  await seedCompanies(seeder);
  seedPostings(seeder);
  const resumes = await seedStudents(seeder);
  seedThreads(seeder, [...seedInterests(seeder), ...seedApplications(seeder, resumes)]);
  seedOfferQuotas(seeder);
  await seedConversations(seeder);
  seedEvents(seeder, resumes);
  seedEntrySheets(seeder);
  seedBookmarks(seeder);
  await seeder.commitDocuments();
}
