/** Runs before the server tests, so that an unusable PostgreSQL gives one error instead of dozens. */
import { createDatabase, dropDatabase } from './database';

createDatabase()
  .then(dropDatabase)
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
