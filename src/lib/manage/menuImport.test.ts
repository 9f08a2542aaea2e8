import {
  countImportChanges,
  describeNewCategories,
  getInitialOutcome,
  summarizeImport,
} from './menuImport';
import { buildImportResult, buildImportRow } from '../../../test/managerFactories';

const row = buildImportRow();
const skipped = [{ rowNumber: 9, name: 'Minestrone', reason: 'It has no price.' }];
const mixedResult = buildImportResult({
  added: [row, row],
  changed: [row],
  unchanged: [row],
  skipped,
});

it('counts added and changed rows as changes', () => {
  expect(countImportChanges(mixedResult)).toBe(3);
});

it('opens a file without changes on its skipped rows', () => {
  expect(getInitialOutcome(buildImportResult({ unchanged: [row], skipped }))).toBe('skipped');
});

it('summarizes an import', () => {
  expect(summarizeImport(mixedResult)).toBe('2 items added, 1 item changed and 1 row skipped.');
});

it('summarizes an import that was already applied', () => {
  expect(summarizeImport(buildImportResult({ unchanged: [row] }))).toBe(
    'The menu already matched this file.',
  );
});

it.each([
  [['Cakes'], '1 new category: Cakes'],
  [['A', 'B', 'C', 'D', 'E', 'F'], '6 new categories: A, B, C, D and 2 more'],
])('describes the new categories %j', (names, expected) => {
  expect(describeNewCategories(names)).toBe(expected);
});
