import { buildRegistrationSchema } from './account';

it.each([
  ['maya@westview.example', true],
  [' MAYA@Westview.Example ', true],
  ['maya@notwestview.example', false],
  ['maya@mail.westview.example', false],
  ['maya@westview.example.other.example', false],
  ['@westview.example', false],
])('validates %j as %s', (email, isValid) => {
  const registration = { firstName: 'Maya', lastName: 'Núñez', email };

  expect(buildRegistrationSchema('westview.example').safeParse(registration).success).toBe(isValid);
});
