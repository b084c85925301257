import { healthReplySchema } from '@tallyroll/common/api/health';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getNewestDate } from '../rates/coverage';
import type { ServerDependencies } from '../ServerDependencies';

const schema = { response: { 200: healthReplySchema, 503: healthReplySchema } };

export const healthRoute: FastifyPluginAsyncZod<ServerDependencies> = async (
  server,
  { rateReader, recognizer },
) => {
  server.get('/health', { schema }, async (request, reply) => {
    const coverage = await rateReader.getCoverage().catch((error) => {
      request.log.error({ err: error }, 'database check failed');
      return null;
    });
    const isDatabaseReady = coverage !== null;
    const isRecognizerReady = recognizer.isReady();
    reply.code(isDatabaseReady && isRecognizerReady ? 200 : 503);
    return { isDatabaseReady, isRecognizerReady, newestRateDate: getNewestDate(coverage ?? []) };
  });
};
