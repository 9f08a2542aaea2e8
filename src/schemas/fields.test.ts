import { buildPersonNameSchema, buildTextSchema, emailSchema } from './fields';

describe('person name', () => {
  const schema = buildPersonNameSchema('Enter your name');

  it.each([
    'Zoë',
    'O’Brien',
    "D'Arcy",
    'Nguyễn',
    'Mary-Jane',
    'de la Cruz',
    '李',
    'प्रिया',
    '𠮷'.repeat(40),
  ])('accepts %s', (name) => {
    expect(schema.parse(name)).toBe(name);
  });

  it('is trimmed and NFC-normalized', () => {
    expect(schema.parse(' Zoe\u0308 ')).toBe('Zo\u00eb');
  });

  it.each([
    ['', 'Enter your name'],
    ['   ', 'Enter your name'],
    ["-'", 'Enter your name'],
    ['R2D2', 'Use only letters, spaces, hyphens and apostrophes'],
    ['Maya🍕', 'Use only letters, spaces, hyphens and apostrophes'],
    ['a'.repeat(41), 'Use 40 characters or fewer'],
  ])('rejects "%s" with "%s"', (name, expected) => {
    expect(schema.safeParse(name).error.issues[0].message).toBe(expected);
  });
});

it.each([
  ['🍕🍕🍕', true],
  ['e\u0301e\u0301e\u0301', true],
  [' abc ', true],
  ['abcd', false],
])('a text limit of 3 code points accepts "%s": %s', (text, expected) => {
  expect(buildTextSchema(3).safeParse(text).success).toBe(expected);
});

describe('email', () => {
  it('is trimmed and lowercased', () => {
    expect(emailSchema.parse(' Maya@Westview.Example ')).toBe('maya@westview.example');
  });

  it.each(['', 'maya', 'maya@'])('rejects "%s"', (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  });
});
