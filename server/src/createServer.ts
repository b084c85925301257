import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@tallyroll/common/api/errors';
import fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { createLoggerOptions, registerRequestLog } from './http/logging';
import { sendError } from './http/sendError';
import { registerConnectionDraining } from './http/shutdown';
import { schedulePurge } from './quota/schedulePurge';
import { askRoute } from './routes/askRoute';
import { categorizeRoute } from './routes/categorizeRoute';
import { healthRoute } from './routes/healthRoute';
import { quotaRoutes } from './routes/quotaRoutes';
import { ratesRoute } from './routes/ratesRoute';
import { scanRoute } from './routes/scanRoute';
import type { ServerDependencies } from './ServerDependencies';

/** Per client address. An import of 50,000 distinct descriptions takes 250 requests. */
export const MAX_REQUESTS_PER_MINUTE = 600;
/** Holds the largest /categorize request. /scan has its own limit. */
const MAX_JSON_BYTES = 256 * 1024;
/** The time allowed for receiving a request, which includes a photo on a slow mobile network. */
const REQUEST_TIMEOUT_MS = 90_000;

/** Builds the Fastify instance. The caller makes it listen. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const server = fastify({
    ...createLoggerOptions(dependencies.log),
    trustProxy: dependencies.trustedProxies ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The app marks a scan as failed on 503, so a request that has already arrived is served.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.addHook('onClose', () => dependencies.close());
  registerRequestLog(server);
  registerConnectionDraining(server);
  schedulePurge(server, dependencies.scanQuota);

  await server.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rateLimited', `The limit of ${max} requests a minute is exceeded.`),
  });
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, () => {
    throw new ApiError('notFound', 'No route matches the method and path.');
  });
  for (const routes of [scanRoute, quotaRoutes, askRoute, categorizeRoute, ratesRoute, healthRoute]) {
    await server.register(routes, dependencies);
  }
  return server;
}
