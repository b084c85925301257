import { askRequestSchema, spendingQuerySchema } from '@tallyroll/common/api/ask';
import { ApiError } from '@tallyroll/common/api/errors';
import { ENTITLEMENT_HEADER } from '@tallyroll/common/api/primitives';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { parseQuestion } from '../questions/parseQuestion';
import type { ServerDependencies } from '../ServerDependencies';

const schema = {
  headers: z.object({ [ENTITLEMENT_HEADER]: z.string().optional() }),
  body: askRequestSchema,
  response: { 200: spendingQuerySchema },
};

export const askRoute: FastifyPluginAsyncZod<ServerDependencies> = async (
  server,
  { entitlementVerifier },
) => {
  server.post('/ask', { schema }, async ({ headers, body }) => {
    if (!(await entitlementVerifier.isPremium(headers[ENTITLEMENT_HEADER]))) {
      throw new ApiError('premiumRequired', 'X-Entitlement does not prove an active Premium plan.');
    }
    const query = parseQuestion(body.question);
    if (!query) throw new ApiError('questionNotUnderstood', 'The question does not map to a spending query.');
    return query;
  });
};
