import { buildEditorRows, describePriceAndStock, isItemHidden } from './menuEditorRows';
import { buildCategory, buildMenuItem } from '../../../test/factories';

const menu = {
  categories: ['Pizza', 'Soup', 'Drinks'].map((name) => buildCategory({ name })),
  items: ['Apple Juice', 'Milk', 'Pepperoni Slice'].map((name) => buildMenuItem({ name })),
  windows: [],
};

function listRowNames(searchText: string) {
  return buildEditorRows(menu, searchText).map(
    (row) => (row.type === 'item' ? row.item : row.category).name,
  );
}

it('groups items in category order and omits empty categories', () => {
  expect(listRowNames('')).toEqual(['Pizza', 'Pepperoni Slice', 'Drinks', 'Apple Juice', 'Milk']);
});

it('searches by item name', () => {
  expect(listRowNames('MILK')).toEqual(['Drinks', 'Milk']);
});

it('searches by category name', () => {
  expect(listRowNames('pizza')).toEqual(['Pizza', 'Pepperoni Slice']);
});

it('marks the first and last item of a category', () => {
  expect(buildEditorRows(menu, 'drinks').slice(1)).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});

it.each([
  [null, null, '$6.75'],
  [20, 4, '$6.75 · 4 of 20 left'],
  [20, 0, '$6.75 · 0 of 20 left'],
  [20, null, '$6.75 · 20 a day'],
])(
  'describes dailyStock %s with remainingStock %s as %j',
  (dailyStock, remainingStock, expected) => {
    expect(
      describePriceAndStock(buildMenuItem({ priceCents: 675, dailyStock }), remainingStock),
    ).toBe(expected);
  },
);

it('counts an active item in a hidden category as hidden', () => {
  expect(isItemHidden(buildMenuItem({ active: true }), buildCategory({ active: false }))).toBe(
    true,
  );
});
