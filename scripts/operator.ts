import { createDatabaseContext } from '@engawa/functions/src/runtime/ServerContext';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { COMPANY_COMMANDS } from './companyCommands';
import type { OperatorCommand } from './OperatorCommand';
import { SAFETY_COMMANDS } from './safetyCommands';

const COMMANDS: Record<string, OperatorCommand> = { ...COMPANY_COMMANDS, ...SAFETY_COMMANDS };

async function main(): Promise<void> {
  const [commandName = '', ...commandArguments] = process.argv.slice(2);
  const command = COMMANDS[commandName];
  if (command === undefined) {
    const usageLines = Object.entries(COMMANDS).map(([name, { usage }]) => `  ${name} ${usage}`);
    throw new Error(`Usage: npm run operator -- <command>\n${usageLines.join('\n')}`);
  }
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('environment variable GCLOUD_PROJECT is missing');

  const firebaseApp = initializeApp({ projectId });
  console.log(await command.run(createDatabaseContext(firebaseApp), commandArguments));
  await deleteApp(firebaseApp);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
