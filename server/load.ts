import type { FastifyReply, FastifyRequest } from 'fastify';
import createError from 'http-errors';

export const MOST_AT_ONCE = 16;

export function busy(): Error {
  return createError(503, 'The server is busy. Try again shortly.');
}

/**
 * A hook that answers 503 to a request too many, before its body is held in memory, and to one
 * whose time has run out. Fastify's handlerTimeout stops counting once a body has been read.
 */
export function limitLoad(timeoutMs: number) {
  let open = 0;
  return async function admit(_request: FastifyRequest, reply: FastifyReply): Promise<void> {
    if (open >= MOST_AT_ONCE) throw busy();
    open++;
    const timer = setTimeout(() => reply.sent || reply.send(busy()), timeoutMs);
    reply.raw.once('close', () => {
      open--;
      clearTimeout(timer);
    });
  };
}
