import { Linking, Platform } from 'react-native';

import { createDeviceHomeWidget } from './createDeviceHomeWidget';

const mockTimeline = { entries: [] };
const mockAndroid = { drawnTree: undefined, runTask: undefined };

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({
    updateTimeline: (entries) => (mockTimeline.entries = entries),
    updateSnapshot: (props) => (mockTimeline.entries = [{ date: new Date(), props }]),
  }),
}));
jest.mock('react-native-android-widget', () => {
  const { buildWidgetTree } = jest.requireActual('react-native-android-widget/src/api/build-widget-tree');
  const draw = (element) => (mockAndroid.drawnTree = buildWidgetTree(element));
  return {
    ...jest.requireActual('react-native-android-widget/src/widgets/FlexWidget'),
    ...jest.requireActual('react-native-android-widget/src/widgets/TextWidget'),
    registerWidgetTaskHandler: (handler) => (mockAndroid.runTask = () => handler({ renderWidget: draw })),
    requestWidgetUpdate: async ({ renderWidget }) => draw(renderWidget()),
  };
});

const ENTRIES = [
  {
    month: '2026-03',
    language: 'en',
    title: 'Spent in March',
    amount: '€410.00',
    budget: { ratio: 0.82, level: 'warning', label: '€90.00 left' },
  },
  { month: '2026-04', language: 'en', title: 'Spent this month', amount: '€0.00' },
];

/** Returns the texts that the system shows now. */
function readWidgetTexts() {
  if (Platform.OS === 'android')
    return mockAndroid.drawnTree.children.flatMap(({ props }) => props.text ?? []);
  const { props } = mockTimeline.entries.findLast(({ date }) => date <= new Date());
  return [props.title, props.amount, props.note, props.budgetLabel].filter(Boolean);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 19) }));
afterEach(() => jest.useRealTimers());

test("shows the current month's total and budget", async () => {
  await createDeviceHomeWidget().update(ENTRIES);

  expect(readWidgetTexts()).toEqual(['Spent in March', '€410.00', '€90.00 left']);
});

test.each([new Date(2026, 3, 1), new Date(2027, 0, 1)])('shows zero on %s without an update', async (now) => {
  await createDeviceHomeWidget().update(ENTRIES);

  jest.setSystemTime(now);
  await mockAndroid.runTask?.();

  expect(readWidgetTexts()).toEqual(['Spent this month', '€0.00']);
});

test('keeps no amount after it is cleared', async () => {
  const widget = createDeviceHomeWidget();
  await widget.update(ENTRIES);

  await widget.clear();
  await mockAndroid.runTask?.();

  expect(readWidgetTexts()).toEqual(['Tallyroll']);
});

test('reports the URL that a tap opens, and no other', async () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const widget = createDeviceHomeWidget();
  const onPress = jest.fn();
  widget.subscribeToPress(onPress);
  await widget.update(ENTRIES);
  const [, openUrl] = addEventListener.mock.lastCall;

  openUrl({ url: 'tallyroll://other' });
  openUrl({ url: mockAndroid.drawnTree?.props.clickActionData.uri ?? mockTimeline.entries[0].props.url });

  expect(onPress).toHaveBeenCalledTimes(1);
});
