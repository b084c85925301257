import type { TFunction } from 'i18next';

import type { AppDriver } from './AppDriver';
import { parseQuestion } from '../../../server/src/questions/parseQuestion';
import type { FakeServer } from '../../fakeServer/FakeServer';

/** Sends `question` from the Ask tab. The fake server replies with the real parser's query. */
export async function askQuestion(
  { app, server, t }: { app: AppDriver; server: FakeServer; t: TFunction },
  question: string,
): Promise<void> {
  server.query = parseQuestion(question);
  await app.getField(t('ask.placeholder')).fill(question);
  await app.pressButton(t('ask.send'));
}
