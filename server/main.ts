import closeWithGrace from 'close-with-grace';
import { parseConfig } from './config';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 15_000;

async function main(): Promise<void> {
  const server = await startServer(parseConfig(process.env));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) {
      console.error(err.stack);
    }
    await server.close();
  });
  console.log(`Listening on ${server.url}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
