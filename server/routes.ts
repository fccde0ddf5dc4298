import { setTimeout as delay } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import { type Chat, createChat } from './chat';
import { describeQuery, pictureOf, queryOf, recogniseQuery } from './input';
import { limitLoad } from './load';
import type { Models } from './models';
import type { Settings } from './settings';
import type { Job } from './worker';

/** The share of a request's time that may pass before the models begin on it. */
const WAITING_SHARE = 0.7;

async function describe(models: Models, chat: Chat | null, job: Job) {
  const compose = async () => ({ text: await models.answer(job), source: 'built-in' });
  if (!chat) return compose();
  const asked = chat.describe(job.picture, job.language);
  // A slow chat server leaves no time to compose afterwards, so that begins halfway through.
  const early = await Promise.race([asked, delay(chat.timeoutMs / 2, null, { ref: false })]);
  if (early) return { text: early, source: 'chat' };
  const composed = compose();
  // Its failure matters only if it is returned.
  composed.catch(() => undefined);
  const text = await asked;
  return text ? { text, source: 'chat' } : composed;
}

export function addRoutes(app: FastifyInstance, models: Models, settings: Settings): void {
  const chat = settings.chatUrl ? createChat(settings) : null;
  const timeoutMs = settings.timeout * 1000;
  const limited = { onRequest: limitLoad(timeoutMs) };
  const startBy = () => Date.now() + WAITING_SHARE * timeoutMs;

  app.get('/health', () => ({
    status: 'ok',
    describe: chat?.isWorking() ? 'chat' : 'built-in',
    chat: chat?.state() ?? null,
  }));

  app.post('/describe', limited, async (request) => {
    const query = queryOf(request, describeQuery);
    const { picture, dark } = await pictureOf(request);
    const job: Job = { kind: 'describe', ...query, picture, startBy: startBy() };
    // Shown only noise, a chat model may well invent a scene.
    return describe(models, dark ? null : chat, job);
  });

  app.post('/recognise', limited, async (request) => {
    const query = queryOf(request, recogniseQuery);
    const { picture } = await pictureOf(request);
    const job: Job = { kind: 'recognise', ...query, picture, startBy: startBy() };
    return { text: await models.answer(job) };
  });
}
