import { extractSignInCode, formatResendDelay } from './signInCode';

it.each([
  ['407', '407'],
  ['40a7', '407'],
  ['007215', '007215'],
  [' 407 215\n', '407215'],
  ['4072159', '407215'],
  ['For 10 minutes, your code is 407215.', '407215'],
])('reads %j as %j', (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});

it('pads the seconds of the resend delay', () => {
  expect(formatResendDelay(7)).toBe('0:07');
});
