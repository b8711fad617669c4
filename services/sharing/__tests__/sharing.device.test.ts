import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { HOUR_MS, MINUTE_MS } from '@/constants/Durations';

import { deviceSharing } from '../sharing.device';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

let now = Date.parse('2027-10-01T08:00Z');
const sharing = deviceSharing({ now: () => now });

async function share(file = { name: 'days.ics', mimeType: 'text/calendar', text: 'Nkwọ' }) {
  await sharing.shareFile(file);
  return new File(shareAsync.mock.lastCall[0]);
}

test('a temporary picture is shared under its proper name', async () => {
  const temporary = new File(Paths.cache, 'a1b2.png');
  temporary.create();
  temporary.write('pixels');
  const shared = await share({ name: 'earth-day.png', mimeType: 'image/png', uri: temporary.uri });
  expect([shared.name, await shared.text()]).toEqual(['earth-day.png', 'pixels']);
  expect(shareAsync).toHaveBeenLastCalledWith(shared.uri, { mimeType: 'image/png' });
  expect(temporary.exists).toBe(false);
});

test('a name stays a name, whatever the user put in it', async () => {
  const shared = await share({ name: '../50%/day.ics', mimeType: 'text/calendar', text: 'x' });
  expect(shared.name).toBe('..-50--day.ics');
});

test('a shared file outlasts the sheet, and a later share clears it away', async () => {
  const first = await share();
  now += MINUTE_MS;
  await share();
  expect(await first.text()).toBe('Nkwọ');

  now += 2 * HOUR_MS;
  const last = await share();
  expect([first.exists, last.exists]).toEqual([false, true]);
  await sharing.eraseAll();
  expect(last.exists).toBe(false);
});

test('a refusal by the sheet or the clipboard reaches the caller', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(share()).rejects.toThrow('No activity');
  setStringAsync.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await sharing.copyText('Hello');
  expect(setStringAsync).toHaveBeenLastCalledWith('Hello');
  await expect(sharing.copyText('Hello')).rejects.toThrow('refused');
});
