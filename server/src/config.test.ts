import { expect, it } from 'vitest';

import { readConfig, serverConfigSchema } from './config';

const DATABASE_URL = 'postgres://database.example/tallyroll';

it.each([{}, { DATABASE_URL: '' }])('names the missing variable in %j', (environment) => {
  expect(() => readConfig(serverConfigSchema, environment)).toThrow(/^DATABASE_URL is not set\.$/);
});

it('names an invalid variable in one line', () => {
  expect(() => readConfig(serverConfigSchema, { DATABASE_URL, PORT: 'http' })).toThrow(
    /^PORT is invalid: .+$/,
  );
});

it('reads "false" as false', () => {
  const config = readConfig(serverConfigSchema, { DATABASE_URL, ACCEPT_SANDBOX_TRANSACTIONS: 'false' });
  expect(config.ACCEPT_SANDBOX_TRANSACTIONS).toBe(false);
});
