import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Platform, ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ServicesContext } from '@/context/ServicesContext';
import { createPhone } from '@/test-utils/phone';

// The browser tests never run the phones' navigators, which keep what is drawn ahead detached.

const wait = async () => {
  for (let turn = 0; turn < 10; turn++) await act(() => jest.advanceTimersByTimeAsync(100));
};

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait();
}

async function openToday() {
  jest.useFakeTimers();
  Object.assign(globalThis, { requestIdleCallback: setTimeout, cancelIdleCallback: clearTimeout });
  render(
    <ServicesContext value={await createPhone({ now: '2027-10-01T08:00Z' }).launch()}>
      <ExpoRoot context={getMockContext('./app')} location="/today" />
    </ServicesContext>
  );
  await wait();
}

const title = () => screen.getAllByRole('heading')[0];

afterEach(() => jest.restoreAllMocks());

test('on an iPhone each tab opens, and More goes back to its first screen when tapped again', async () => {
  await openToday();
  expect(screen.getAllByTestId('date-hero', { includeHiddenElements: true })).toHaveLength(2);
  expect(title()).toHaveTextContent('Today');
  await press(/^Calendar, tab/);
  await press('Next month');
  expect(screen.getByTestId('cell-2027-11-16')).toBeVisible();
  expect(screen.queryByTestId('cell-2027-12-16')).toBeNull();
  await press(/^More, tab/);
  await press(/^Date calculator/);
  await press(/^Holidays, tab/);
  await press(/^More, tab/);
  expect(title()).toHaveTextContent('Date calculator');
  await press(/^More, tab/);
  expect(title()).toHaveTextContent('More');
});

test('an iPhone has a gesture outside every screen, so that a swipe cancels a press', async () => {
  await openToday();
  const isInScreen = (node) => !!node && (node.type === 'RNSScreen' || isInScreen(node.parent));
  expect(screen.UNSAFE_getAllByType(GestureDetector).map(isInScreen)).toEqual([true, false]);
});

test('Android scrolls the day drawn ahead by a prop, which follows the rows that it needs', async () => {
  await openToday();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation((_, found) => found(0, 900));
  await press(/^International Coffee Day/);
  const offsets = screen.UNSAFE_getAllByType(ScrollView).map(({ props }) => props.contentOffset);
  expect(offsets.filter(Boolean)).toEqual([{ x: 0, y: 720 }]);
  act(() => router.back());
  await wait();
  expect(title()).toHaveTextContent('Today');
});
