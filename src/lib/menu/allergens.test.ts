import { describeAllergens, listAvoidedAllergens, mayContainAvoidedAllergen } from './allergens';
import { buildMenuItem } from '../../../test/factories';

const listedItem = buildMenuItem({ allergens: ['wheat', 'sesame'] });
const unlistedItem = buildMenuItem({ allergens: null });

describe('listAvoidedAllergens', () => {
  it('returns the allergens that are both listed and avoided', () => {
    expect(listAvoidedAllergens(listedItem, ['milk', 'sesame'])).toEqual(['sesame']);
  });

  it('names none for an item without a list', () => {
    expect(listAvoidedAllergens(unlistedItem, ['milk'])).toEqual([]);
  });
});

describe('mayContainAvoidedAllergen', () => {
  it('is true when an avoided allergen is listed', () => {
    expect(mayContainAvoidedAllergen(listedItem, ['milk', 'sesame'])).toBe(true);
  });

  it('is false when only other allergens are listed', () => {
    expect(mayContainAvoidedAllergen(listedItem, ['milk'])).toBe(false);
  });

  it('is true for an item without a list', () => {
    expect(mayContainAvoidedAllergen(unlistedItem, ['milk'])).toBe(true);
  });

  it('is false when nothing is avoided', () => {
    expect(mayContainAvoidedAllergen(unlistedItem, [])).toBe(false);
  });
});

describe('describeAllergens', () => {
  it('uses the labels, not the API values', () => {
    expect(describeAllergens(['tree_nuts', 'soy'])).toBe('Contains tree nuts and soy');
  });
});
