import { emptySchema } from '../schemas';

export const QR_CONTRACTS = {
  regenerateQrToken: { request: emptySchema, response: emptySchema },
};
