import { filterBySearch } from './search';

const NAMES = ['Jalapeño Poppers', 'Phở Đặc Biệt', 'Chef’s Salad (large)', '김밥', 'Creme Brulee'];

function searchNames(searchText: string) {
  return filterBySearch(NAMES, searchText, (name) => name);
}

it.each([
  ['letter case', 'POPPERS', 'Jalapeño Poppers'],
  ['accents in the text', 'jalapeno', 'Jalapeño Poppers'],
  ['accents in the search text', 'crème', 'Creme Brulee'],
  ['combining marks', 'jalapen\u0303o', 'Jalapeño Poppers'],
  ['strokes and stacked accents', 'pho dac', 'Phở Đặc Biệt'],
  ['the kind of apostrophe', "chef's", 'Chef’s Salad (large)'],
  ['word order and extra spaces', ' poppers  jala ', 'Jalapeño Poppers'],
])('ignores %s', (_difference, searchText, expectedName) => {
  expect(searchNames(searchText)).toEqual([expectedName]);
});

it('matches text in another script', () => {
  expect(searchNames('김')).toEqual(['김밥']);
});

it('treats regular expression syntax as text', () => {
  expect(searchNames('(la')).toEqual(['Chef’s Salad (large)']);
});

it('requires every word to match', () => {
  expect(searchNames('jalapeno salad')).toEqual([]);
});

it('keeps every entry for a blank search text', () => {
  expect(searchNames('  ')).toBe(NAMES);
});
