import cors from '@fastify/cors';
import { fastify, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';

import { createModels } from './models';
import { addRoutes } from './routes';
import { checkSettings, type GivenSettings } from './settings';

const BODY_LIMIT = 1024 * 1024;
const UPLOAD_MS = 30_000;
/** The app in a browser. Phones send no origin, and no other site's page is let in. */
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const MESSAGES: Partial<Record<number, string>> = {
  413: 'The body is larger than 1 MiB',
  415: 'The content type must be image/jpeg',
  500: 'The server could not study the picture',
};

function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const status = error.statusCode ?? 500;
  if (status === 500) console.error(`${request.routeOptions.url} failed: ${error.message}`);
  if (status === 503) reply.header('retry-after', 1);
  // Hanging up on a caller who is still sending would lose the answer.
  reply.removeHeader('connection');
  reply.code(status).send({ error: MESSAGES[status] ?? error.message });
}

/** Loads the models and listens; port 0 takes any free port. `close` lets open requests finish. */
export async function startServer(given: GivenSettings) {
  const settings = checkSettings(given);
  const models = createModels(settings.threads);
  const app = fastify({ bodyLimit: BODY_LIMIT, requestTimeout: UPLOAD_MS });
  await app.register(cors, { origin: LOOPBACK_ORIGIN });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  app.setErrorHandler(refuse);
  app.addHook('onClose', models.close);
  addRoutes(app, models, settings);
  try {
    await models.warmUp();
    const address = await app.listen({ host: settings.host, port: settings.port });
    return { address, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
