import { createPhone } from '@/test-utils/phone';

import { feedbackRecord } from '../feedback.records';
import { openMailDraft } from '../mailDraft';
import { feedbackOutbox, startFeedbackOutbox } from '../outbox';

afterEach(() => jest.useRealTimers());

test.each(['fail', 'refuse'])(
  'when the server would %s, a message waits for the next launch',
  async (fault) => {
    jest.useFakeTimers();
    const phone = createPhone();
    const first = await phone.launch();
    first.api.setFault(fault);
    expect(await feedbackOutbox(first).submit(' Wrong date \n').sent).toBe(false);
    const [{ id }] = first.vault.open(feedbackRecord).get();

    const received = [];
    for (let launch = 0; launch < 2; launch++) {
      const services = await phone.launch();
      services.api.setFault(null);
      startFeedbackOutbox(services);
      services.clock.resume();
      await jest.advanceTimersByTimeAsync(1);
      received.push(...services.api.received);
    }
    expect(received).toEqual([{ id, text: 'Wrong date', createdAt: '2027-01-07T08:00:00.000Z' }]);
  }
);

test('an empty or overlong message, or a twenty-first in the queue, is refused with the reason', async () => {
  const services = await createPhone().launch();
  const { submit } = feedbackOutbox(services);
  expect(submit('  ').problem).toBe('Write a message first.');
  expect(submit('x'.repeat(2001)).problem).toMatch(/2,?000 characters/);
  services.online.set(false);
  for (let i = 0; i < 20; i++) await submit(`Message ${i}`).sent;
  expect(submit('One more').problem).toMatch(/^20 messages are waiting/);
});

test('markup, commas and semicolons reach the mail app as the text that was typed', async () => {
  const { device } = await createPhone().launch();
  const text = '<script>alert("x")</script>, ada@example.com; obi@example.com?cc=a+b';
  await openMailDraft(device, 'help@example.com', text);
  const [link] = device.openUrl.mock.lastCall;
  const [start, body] = link.split('&body=');
  expect(start).toMatch(/^mailto:help@example\.com\?subject=[^&]+$/);
  expect(body).not.toMatch(/[<>",;@?=+ ]/);
  expect(decodeURIComponent(body)).toBe(text);
});

test('the user’s text cannot add fields to the mail draft', async () => {
  const { device } = await createPhone().launch();
  await openMailDraft(device, 'help@example.com', 'Nkwọ 100%\n&bcc=x#y');
  expect(device.openUrl).toHaveBeenCalledWith(
    'mailto:help@example.com?subject=Feedback%20on%20Emume%201.2.3&body=Nkw%E1%BB%8D%20100%25%0D%0A%26bcc%3Dx%23y'
  );
});
