import { countCodePoints, formatCount, formatList } from './text';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🍕')).toBe(2);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 orders'],
    [1, '1 order'],
    [1318, '1,318 orders'],
  ])('formats %d as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'order')).toBe(expectedText);
  });

  it('uses an irregular plural', () => {
    expect(formatCount(2, 'category', 'categories')).toBe('2 categories');
  });
});

describe('formatList', () => {
  it.each([
    [[], ''],
    [['soy'], 'soy'],
    [['soy', 'wheat'], 'soy and wheat'],
    [['soy', 'wheat', 'sesame'], 'soy, wheat and sesame'],
  ])('formats %j as "%s"', (values, expectedText) => {
    expect(formatList(values)).toBe(expectedText);
  });
});
