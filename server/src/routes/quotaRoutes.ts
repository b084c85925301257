import { quotaSchema } from '@tallyroll/common/api/quota';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerDependencies } from '../ServerDependencies';

const params = z.object({ installId: z.guid() });

export const quotaRoutes: FastifyPluginAsyncZod<ServerDependencies> = async (server, { scanQuota }) => {
  server.get('/quota/:installId', { schema: { params, response: { 200: quotaSchema } } }, (request) =>
    scanQuota.getQuota(request.params.installId),
  );

  server.delete('/quota/:installId', { schema: { params } }, async (request, reply) => {
    await scanQuota.deleteUsage(request.params.installId);
    reply.code(204);
  });
};
