import { MAX_RATE_RANGE_DAYS, ratesRequestSchema } from '@tallyroll/common/api/rates';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { countDaysBetween } from '../rates/calendarDates';
import { getRates } from '../rates/getRates';
import type { ServerDependencies } from '../ServerDependencies';

const querystring = ratesRequestSchema.refine(
  ({ date, endDate = date }) => date <= endDate && countDaysBetween(date, endDate) <= MAX_RATE_RANGE_DAYS,
  { path: ['endDate'], message: `must be 0 to ${MAX_RATE_RANGE_DAYS} days after date` },
);

export const ratesRoute: FastifyPluginAsyncZod<ServerDependencies> = async (server, { rateReader }) => {
  server.get('/fx', { schema: { querystring } }, (request) => getRates(rateReader, request.query));
};
