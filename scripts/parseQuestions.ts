import { parseArgs } from 'node:util';

import { describeQuestion } from './questions/describeQuestion';
import { toCalendarDate } from '../app/src/domain/calendar/calendarDates';

import { calendarDateSchema } from '@tallyroll/common/api/primitives';

const USAGE = 'Usage: npm run -s questions:parse -- [--today YYYY-MM-DD] QUESTION...';

function main(): void {
  const { values, positionals: questions } = parseArgs({
    allowPositionals: true,
    options: { today: { type: 'string', default: toCalendarDate(new Date()) } },
  });
  if (questions.length === 0 || !calendarDateSchema.safeParse(values.today).success) throw new Error(USAGE);
  for (const question of questions) console.log(JSON.stringify(describeQuestion(question, values.today)));
}

try {
  main();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
