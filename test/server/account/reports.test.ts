import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { reportCounterpart } from '../../../functions/src/account/reportCounterpart';
import { SAFETY_COMMANDS } from '../../../scripts/safetyCommands';
import { listReports } from '../../support/account';
import { createApplicationFixture } from '../../support/applications';
import { createChat, createMessage } from '../../support/chat';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createPairBlock } from '../../support/interests';
import { sendReport } from './accountFixtures';

async function arrangeReport(comment = '') {
  const context = createTestContext();
  const chat = await createChat(context);
  await sendReport(context, chat.student.id, chat.company.id, comment);
  const listing = await SAFETY_COMMANDS['list-reports'].run(context, []);
  return { ...chat, context, listing, reportOptions: ['--report', listing.match(/^Report (\S+)/)![1]!] };
}

it('lets a recruiter report an applicant who has blocked the company', async () => {
  const context = createTestContext();
  const fixture = await createApplicationFixture(context);
  await createPairBlock(context, fixture, 'student');

  await sendReport(context, fixture.recruiter.id, fixture.student.id);

  expect(await listReports(context, fixture.recruiter.id)).toHaveLength(1);
});

it('stores one report when a request is repeated', async () => {
  const context = createTestContext();
  const { student, recruiter } = await createChat(context);
  const request = {
    counterpartId: student.id,
    reason: 'spam',
    comment: '',
    source: 'chat',
    requestId: 'first',
  } as const;

  await reportCounterpart(context, buildCaller(recruiter.id), request);
  await reportCounterpart(context, buildCaller(recruiter.id), request);

  expect(await listReports(context, recruiter.id)).toHaveLength(1);
});

it('refuses the 21st report of a day', async () => {
  const context = createTestContext();
  const { student, company } = await createChat(context);
  for (const index of range(20)) await sendReport(context, student.id, company.id, `Report ${index}`);

  await expect(sendReport(context, student.id, company.id)).rejects.toMatchObject({ reason: 'rate_limited' });
});

it('lists a report with both parties', async () => {
  const { listing, company, student } = await arrangeReport();

  expect(listing).toContain(`Company:  ${company.id} "${company.name}"`);
  expect(listing).toContain(`Student:  ${student.id} "${student.fullName}"`);
});

it("prints a comment's control characters as text", async () => {
  const { listing } = await arrangeReport('ひどい\n\u001b[2J');

  expect(listing).toContain(String.raw`Comment:  "ひどい\n\u001b[2J"`);
});

it("shows the pair's messages with their senders' IDs", async () => {
  const { context, thread, recruiter, reportOptions } = await arrangeReport();
  await createMessage(context, thread, recruiter, { body: 'Answer me now' });

  const output = await SAFETY_COMMANDS['show-report'].run(context, reportOptions);

  expect(output).toContain(`recruiter ${recruiter.id}: "Answer me now"`);
});

it('no longer lists a resolved report', async () => {
  const { context, reportOptions } = await arrangeReport();

  await SAFETY_COMMANDS['resolve-report'].run(context, reportOptions);

  expect(await SAFETY_COMMANDS['list-reports'].run(context, [])).toBe('No open reports');
});
