import { Hono } from 'hono';
import { createFaultMiddleware } from './createFaultMiddleware';
import type { Faults, PushRecord, SmsRecord } from './devServerClient';

export function createInboxRoutes(faults: Faults, onSms: (record: SmsRecord) => void): Hono {
  const smsRecords: SmsRecord[] = [];
  const pushRecords: PushRecord[] = [];
  return new Hono()
    .get('/sms', (context) => context.json(smsRecords))
    .post('/sms', createFaultMiddleware(faults, 'sms'), async (context) => {
      const record = await context.req.json<SmsRecord>();
      smsRecords.push(record);
      onSms(record);
      return context.json(null);
    })
    .get('/pushes/:userId', (context) =>
      context.json(pushRecords.filter(({ userId }) => userId === context.req.param('userId'))),
    )
    .post('/pushes', createFaultMiddleware(faults, 'push'), async (context) => {
      pushRecords.push(await context.req.json<PushRecord>());
      return context.json(null);
    });
}
