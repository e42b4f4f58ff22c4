import { parseArgs } from 'node:util';
import type { DatabaseContext } from '@engawa/functions/src/runtime/ServerContext';
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';

export interface OperatorCommand {
  usage: string;
  /** Returns the text to print. */
  run: (context: DatabaseContext, commandArguments: string[]) => Promise<string>;
}

interface CommandDefinition<Options extends z.ZodObject> {
  /** Each field is a `--name value` option. */
  options: Options;
  run: (context: DatabaseContext, options: z.output<Options>) => Promise<string>;
}

export function defineCommand<Options extends z.ZodObject>({
  options,
  run,
}: CommandDefinition<Options>): OperatorCommand {
  return {
    usage: Object.keys(options.shape)
      .map((name) => `--${name} <value>`)
      .join(' '),
    async run(context, commandArguments) {
      const { values } = parseArgs({
        args: commandArguments,
        options: mapValues(options.shape, () => ({ type: 'string' as const })),
      });
      const result = options.safeParse({ ...values });
      if (!result.success) throw new Error(z.prettifyError(result.error));
      return run(context, result.data);
    },
  };
}
