import { ApiError, ConnectionError } from './errors';
import { describeRejection, describeUnansweredAttempt } from './orderErrorMessages';

const context = { mealPeriod: 'snack', schedule: null, isSignedIn: false };

it.each([
  [{ code: 'closed', mealPeriod: 'lunch' }, /^Ordering for lunch has closed$/, undefined],
  [{ code: 'limit' }, /Guests can have 2 open orders/, 'view_orders'],
  [{ code: 'sign_in_required' }, /isn't taking guest orders/, 'sign_in'],
  [{ code: 'unauthorized' }, /Your order wasn't sent/, 'sign_in'],
  [{ code: 'rate_limited', retryAfterSeconds: 120 }, /2 minutes/, undefined],
])('describes %j', (body, expectedMessage, expectedAction) => {
  const notice = describeRejection(new ApiError(body), context);

  expect(notice.message).toMatch(expectedMessage);
  expect(notice.action).toBe(expectedAction);
});

it("names the period in a user's limit", () => {
  const notice = describeRejection(new ApiError({ code: 'limit' }), {
    ...context,
    isSignedIn: true,
  });

  expect(notice.message).toMatch('You already have a snack order');
});

it.each([
  new ConnectionError(),
  new ApiError({ code: 'sold_out' }),
  new ApiError({ code: 'price_changed' }),
  new ApiError({ code: 'slot_full', nextSlotStart: '12:05:00' }),
])('has no notice for an error that is shown elsewhere: $message', (error) => {
  expect(describeRejection(error, context)).toBeNull();
});

it.each([
  [{ isSignedOutSinceAttempt: false, isLookupComplete: false }, "We couldn't confirm"],
  [{ isSignedOutSinceAttempt: false, isLookupComplete: true }, "hasn't reached the kitchen"],
  [{ isSignedOutSinceAttempt: true, isLookupComplete: true }, 'may have gone through'],
])('describes an unanswered attempt with %j', (attemptContext, expected) => {
  expect(describeUnansweredAttempt(attemptContext).message).toMatch(expected);
});
