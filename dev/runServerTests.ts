import {checkApiFiles} from './support/apiFiles';
import {runCargo} from './support/cargo';
import {createTemporaryDatabase, dropDatabase} from './support/database';
import {runScript} from './support/script';

async function runServerTests(): Promise<void> {
  // SQLx connects to this database to create a separate one for each test.
  const databaseUrl = await createTemporaryDatabase();
  try {
    await runCargo(['test', '--locked', ...process.argv.slice(2)], {
      DATABASE_URL: databaseUrl,
    });
  } finally {
    await dropDatabase(databaseUrl);
  }
  await checkApiFiles();
}

runScript(runServerTests);
