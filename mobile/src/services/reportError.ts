import { redactText } from '@engawa/core';
import type { CrashReporter } from './Services';

/** Reports a copy of `thrownValue` with its name and stack frames, and nothing private in its message. */
export function reportError(crashReporter: CrashReporter, thrownValue: unknown): void {
  const { name, message, stack } =
    thrownValue instanceof Error ? thrownValue : new Error(String(thrownValue));
  const safeMessage = redactText(message);
  crashReporter.record(
    Object.assign(new Error(safeMessage), { name, stack: stack?.replace(message, () => safeMessage) }),
  );
}
