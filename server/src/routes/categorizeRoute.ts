import { categorizeReplySchema, categorizeRequestSchema } from '@tallyroll/common/api/categorize';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../ServerDependencies';

const schema = { body: categorizeRequestSchema, response: { 200: categorizeReplySchema } };

export const categorizeRoute: FastifyPluginAsyncZod<ServerDependencies> = async (
  server,
  { suggestCategory },
) => {
  server.post('/categorize', { schema }, async ({ body }) => ({
    categories: body.descriptions.map((description) => suggestCategory(description)),
  }));
};
