import { formatGreeting } from './greeting';

it.each([
  ['11:59:00', 'Good morning, Maya'],
  ['12:00:00', 'Good afternoon, Maya'],
  ['17:00:00', 'Good evening, Maya'],
  [undefined, 'Welcome, Maya'],
])('at %s says "%s"', (timeOfDay, expectedGreeting) => {
  expect(formatGreeting(timeOfDay, 'Maya')).toBe(expectedGreeting);
});

it('omits the name for a guest', () => {
  expect(formatGreeting('07:00:00', undefined)).toBe('Good morning');
});
