import { setTimeout as delay } from 'node:timers/promises';
import type { MiddlewareHandler } from 'hono';
import type { Faults } from './devServerClient';

const SLOW_RESPONSE_DELAY_MS = 4_000;

/** Delays or fails a request according to the current value of `faults[serviceName]`. */
export function createFaultMiddleware(faults: Faults, serviceName: keyof Faults): MiddlewareHandler {
  return async (context, next) => {
    if (faults[serviceName] === 'failing') return context.text(`${serviceName} is set to fail`, 503);
    if (faults[serviceName] === 'slow') await delay(SLOW_RESPONSE_DELAY_MS);
    return next();
  };
}
