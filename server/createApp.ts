import fastifyCors from '@fastify/cors';
import fastify, { type FastifyInstance, LogController } from 'fastify';

import type { Database } from './database/openDatabase';
import { handleError, sendErrorStatus } from './errorReplies';
import { registerLibraryRoutes } from './library/registerLibraryRoutes';
import { registerPlayerRoutes } from './players/registerPlayerRoutes';
import type { ServerSettings } from './settings';

export async function createApp(
  settings: ServerSettings,
  database: Database,
): Promise<FastifyInstance> {
  const app = fastify({
    trustProxy: settings.TRUSTED_PROXIES,
    logger: true,
    // Fastify's request logs hold the client's address and the URL, which names a player.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => sendErrorStatus(reply, 404));

  await app.register(fastifyCors, { origin: '*', methods: ['GET', 'HEAD'] });
  await app.register(registerLibraryRoutes, { database });
  await app.register(registerPlayerRoutes, { database, settings });

  app.get('/health', async (_request, reply) => {
    await database.query('SELECT 1');
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
  return app;
}
