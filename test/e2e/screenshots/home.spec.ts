import { createSampleState } from '../../../dev/sampleData/createSampleState';
import { test, TODAY } from '../support/fixtures';

test('home without transactions', async ({ app, capture }) => {
  await app.launch();
  await capture('home-empty');
});

test('home', async ({ app, capture }) => {
  await app.launch(createSampleState(TODAY));
  await capture('home');
});
