import { printedWeeks } from '../monthPage';

function printed(priorities, meetings) {
  const world = priorities.map((priority, i) => ({
    observance: { id: `${i}`, name: `Saint ${i}`, kind: 'religious', priority },
  }));
  const [[first]] = printedWeeks('2027-02-01', 1, {
    choice: 'all',
    marketOn: () => null,
    daysOffOn: () => [],
    meetingsOn: () => meetings,
    listingOf: () => ({ groups: { world, home: [], followed: [] } }),
    nameOf: ({ name }) => name,
  });
  return first.entries.map(({ name }) => name);
}

test.each([
  [[3, 2, 1], [], ['Saint 0', 'Saint 1']],
  [[1, 1, 1], ['Choir'], ['Choir', 'Saint 0']],
])('priorities %j with meetings %j print %j', (priorities, meetings, names) => {
  expect(printed(priorities, meetings)).toEqual(names);
});
