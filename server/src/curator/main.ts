import { databaseSettings, openDatabase } from '../db/open';
import { runCommand } from '../operatorError';
import { readSettings } from '../settings';
import { helpText, readCommand } from './commandLine';
import { runJobs } from './runJobs';

// A scheduled run ends with the server that started it, even if that is killed.
process.once('disconnect', () => process.exit(1));
process.channel?.unref();

runCommand(async () => {
  const command = readCommand(process.argv.slice(2));
  if (!command) return console.log(helpText());
  const database = await openDatabase(readSettings(databaseSettings));
  try {
    const reports = await runJobs(command, {
      db: database.db,
      now: () => new Date(),
      env: process.env,
      print: console.log,
      progress: console.error,
    });
    if (reports.some((report) => report.failures.length > 0)) process.exitCode = 1;
  } finally {
    await database.close();
  }
});
