import { createApp } from './createApp';
import { openDatabase } from './database/openDatabase';
import { reportFatalError } from './reportFatalError';
import { readServerSettings } from './settings';

/** How long requests in progress may delay a shutdown. */
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function startServer(): Promise<void> {
  const settings = readServerSettings();
  const database = await openDatabase(settings.DATABASE_URL);
  const app = await createApp(settings, database);
  app.addHook('onClose', () => database.close());

  // A terminal and npm each deliver the signal, so the handler stays installed for the repeat.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      app.log.info({ signal }, 'shutting down');
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
      // close() waits for keep-alive connections whose requests finish after the call.
      setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
      app.close().catch(reportFatalError);
    });
  }
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

startServer().catch(reportFatalError);
