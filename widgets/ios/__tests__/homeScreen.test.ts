import { execFileSync } from 'node:child_process';
import { runInNewContext } from 'node:vm';

import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

import { redrawWidgets } from '@/services/widgets/feed';
import { createPhone } from '@/test-utils/phone';
import { connectHomeScreen } from '@/widgets/homeScreen';

jest.mock('expo-linking', () => ({ createURL: (path) => `emume://${path}` }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

/** What the app leaves for the widget extension. */
async function stored(options) {
  const widgets = {};
  createWidget.mockImplementation((name, layout) => ({
    updateTimeline: (entries) => (widgets[name] = { layout, entries }),
  }));
  const phone = createPhone({ now: '2027-03-27T12:00Z', zone: 'Europe/London', ...options });
  const services = await phone.launch();
  await redrawWidgets({ ...services, homeScreen: connectHomeScreen(services) });
  return widgets;
}

/** Runs a layout as the extension does: as text, with only @expo/ui and JSX in scope. */
function render({ layout, entries: [, today] }, environment) {
  const element = (_, given) => given;
  const scope = { ...views, ...modifiers, _jsx: element, _jsxs: element };
  return JSON.stringify(runInNewContext(`(${layout})`, scope)(today.props, environment));
}

/** Runs each entry's `placeDay` as FaceProvider.swift does, in an engine set to another zone. */
function timelineIn(zone, now, { entries }) {
  const script = `
    Date.now = () => ${Date.parse(now)};
    const all = JSON.parse(fs.readFileSync(0, 'utf8'));
    JSON.stringify(all.map(({ props }) => eval('(' + props.placeDay + ')')(props)))`;
  const options = { input: JSON.stringify(entries), env: { TZ: zone }, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, ['-p', script], options)).flatMap(
    ({ start, isOver }, place) => {
      const { headline, title } = entries[place].props.face;
      return isOver ? [] : `${start.slice(5, 16)} ${headline || title}`;
    }
  );
}

test('the timeline has one entry for each local midnight, across the start of summer time', async () => {
  const { entries } = (await stored()).TodayWidget;
  expect(
    entries.slice(0, 5).map(({ date, props }) => [date.toISOString(), props.face.headline])
  ).toEqual([
    ['2027-03-26T00:00:00.000Z', '26 March'],
    ['2027-03-27T00:00:00.000Z', '27 March'],
    ['2027-03-28T00:00:00.000Z', '28 March'],
    ['2027-03-28T23:00:00.000Z', '29 March'],
    ['2027-03-29T23:00:00.000Z', '30 March'],
  ]);
});

test.each([
  ['Europe/London', '2027-03-28T22:59Z', ['03-28T00:00 28 March', '03-28T23:00 29 March']],
  ['Europe/London', '2027-03-28T23:00Z', ['03-28T23:00 29 March', '03-29T23:00 30 March']],
  ['America/Los_Angeles', '2027-03-27T06:00Z', ['03-26T07:00 26 March', '03-27T07:00 27 March']],
  ['Asia/Kathmandu', '2027-04-10T19:00Z', ['04-10T18:15 11 April', '04-11T18:15 12 April']],
  // Lebanon's clocks skip the midnight of 28 March.
  ['Asia/Beirut', '2027-03-28T08:00Z', ['03-27T22:00 28 March', '03-28T21:00 29 March']],
  ['Africa/Lagos', '2028-01-01T00:00Z', ['04-24T23:00 Open Emume to refresh']],
])('days stored in Auckland turn over at midnight in %s, as of %s', async (zone, now, expected) => {
  const { TodayWidget } = await stored({ now: '2027-03-27T06:00+13:00', zone: 'Pacific/Auckland' });
  expect(timelineIn(zone, now, TodayWidget).slice(0, 2)).toEqual(expected);
});

test('each timeline ends by asking for the app, and holds no null, which iOS cannot store', async () => {
  const widgets = await stored();
  expect(Object.keys(widgets)).toEqual(['TodayWidget', 'HolidayWidget']);
  for (const { entries } of Object.values(widgets)) {
    expect(entries).toHaveLength(31);
    expect(entries[30].props.face).toMatchObject({ title: 'Open Emume to refresh', headline: '' });
    expect(JSON.stringify(entries, (_, value) => value ?? '<none>')).not.toContain('<none>');
  }
});

test('the layout runs by itself at each size and in each mode, also before first run', async () => {
  const { TodayWidget, HolidayWidget } = await stored({ settings: null });

  const medium = render(TodayWidget, { widgetFamily: 'systemMedium', colorScheme: 'light' });
  const third = TodayWidget.entries[1].props.face.rows[2].text;
  for (const text of ['27 March', 'Nkwọ', 'emume://today', third]) {
    expect(medium).toContain(`"${text}"`);
  }
  expect(medium).toContain('"label":"Saturday 27 March 2027, Nkwọ market day, ');
  expect(medium).not.toContain('#1E1E2D');

  const small = render(TodayWidget, {
    widgetFamily: 'systemSmall',
    colorScheme: 'dark',
    widgetContentMargins: {},
  });
  expect(small).toContain('"27 Mar"');
  expect(small).toMatch(/containerBackground[^$]*#1E1E2D/);

  expect(render(HolidayWidget, {})).toContain('"Open Emume to choose your country"');
});

test('a chosen theme holds on a dark phone, except where iOS takes the card away', async () => {
  const { TodayWidget } = await stored({ settings: { theme: 'light', showMarketDays: false } });
  const dark = { colorScheme: 'dark', widgetContentMargins: {} };

  const onCard = render(TodayWidget, { ...dark, showsContainerBackground: true });
  expect(onCard).toContain('#1A1A1A');
  expect(onCard).not.toContain('Nkwọ');
  expect(render(TodayWidget, { ...dark, showsContainerBackground: false })).not.toContain(
    '#1A1A1A'
  );
});
