import { closedDaySchema } from './closedDay';

const range = { startDate: '2027-02-15', endDate: '2027-02-19' };

it('flattens the form into a request', () => {
  expect(closedDaySchema.parse({ range, reason: ' Winter break ' })).toEqual({
    ...range,
    reason: 'Winter break',
  });
});

it.each([
  ['Choose a day on the calendar', { range: null, reason: 'Holiday' }],
  ['Enter a reason for students to see', { range, reason: ' ' }],
  ['Use 80 characters or fewer', { range, reason: 'a'.repeat(81) }],
])('rejects with %j', (message, values) => {
  expect(closedDaySchema.safeParse(values).error?.issues).toMatchObject([{ message }]);
});
