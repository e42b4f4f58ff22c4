import type { CrashReporter } from '../../mobile/src/services/Services';

export const noOpCrashReporter: CrashReporter = { record: () => undefined };
