import { pickChangedFields } from './changes';

it('keeps only the fields that differ', () => {
  expect(
    pickChangedFields({ name: 'Milk', priceCents: 125 }, { name: 'Milk', priceCents: 100 }),
  ).toEqual({ priceCents: 125 });
});

it('compares arrays by value', () => {
  expect(pickChangedFields({ allergens: ['soy'] }, { allergens: ['soy'] })).toEqual({});
});

it('treats null and an empty array as different', () => {
  expect(
    pickChangedFields<{ allergens: string[] | null }>({ allergens: null }, { allergens: [] }),
  ).toEqual({ allergens: null });
});
