import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Throws, and so fails the build, unless SERVER_URL is an HTTPS address. */
export function readServerUrl(): string {
  const serverUrl = process.env.SERVER_URL;
  if (!serverUrl) throw new Error('SERVER_URL is not set. Set it to the HTTPS address of the server.');
  const result = httpsUrlSchema.safeParse(serverUrl);
  if (!result.success) throw new Error(`SERVER_URL must be an HTTPS address, but is "${serverUrl}".`);
  return result.data;
}
