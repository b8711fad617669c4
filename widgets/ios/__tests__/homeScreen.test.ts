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
async function stored() {
  const widgets = {};
  createWidget.mockImplementation((name, layout) => ({
    updateTimeline: (entries) => (widgets[name] = { layout, entries }),
  }));
  const services = await createPhone({ now: '2027-03-27T12:00Z', zone: 'Europe/London' }).launch();
  await redrawWidgets({ ...services, homeScreen: connectHomeScreen(services) });
  return widgets;
}

/** Runs a layout as the extension does: as text, with only @expo/ui and JSX in scope. */
function render(layout, props, environment) {
  const element = (_, given) => given;
  const scope = { ...views, ...modifiers, _jsx: element, _jsxs: element };
  return JSON.stringify(runInNewContext(`(${layout})`, scope)(props, environment));
}

test('the timeline has one entry for each local midnight, across the start of summer time', async () => {
  const { entries } = (await stored()).TodayWidget;
  expect(
    entries.slice(0, 4).map(({ date, props }) => [date.toISOString(), props.face.headline])
  ).toEqual([
    ['2027-03-27T00:00:00.000Z', '27 March'],
    ['2027-03-28T00:00:00.000Z', '28 March'],
    ['2027-03-28T23:00:00.000Z', '29 March'],
    ['2027-03-29T23:00:00.000Z', '30 March'],
  ]);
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

test('the layout runs by itself at each size, in each mode, and as a placeholder', async () => {
  const { layout, entries } = (await stored()).TodayWidget;
  const { props } = entries[0];

  const medium = render(layout, props, { widgetFamily: 'systemMedium', colorScheme: 'light' });
  for (const text of ['27 March', 'Nkwọ', 'emume://today', props.face.rows[2].text]) {
    expect(medium).toContain(`"${text}"`);
  }
  expect(medium).not.toContain('#1E1E2D');

  const small = render(layout, props, {
    widgetFamily: 'systemSmall',
    colorScheme: 'dark',
    widgetContentMargins: {},
  });
  expect(small).toContain('"27 Mar"');
  expect(small).toContain('#1E1E2D');

  expect(render(layout, {}, {})).toContain('containerBackground');
});
