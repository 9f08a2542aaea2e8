import { fireEvent, screen } from '@testing-library/react-native';

import { fillField } from './formActions';
import { flushUpdates } from './timers';

export async function searchMenu(searchText: string) {
  await fillField('Search the menu', searchText);
}

export function getAddButton(itemName: string) {
  return screen.getByRole('button', { name: `Add ${itemName} to cart` });
}

export function getItemRow(itemName: string) {
  return screen.getByRole('button', { name: itemName });
}

/** The order is that of FlashList's recycled cells, so the names are sorted. */
export function listRenderedItemNames(): string[] {
  const labelPattern = /^Add (.+) to cart$/;
  return screen
    .queryAllByLabelText(labelPattern)
    .map((button) => button.props.accessibilityLabel.replace(labelPattern, '$1'))
    .sort();
}

export async function openItemDetail(itemName: string) {
  await searchMenu(itemName);
  await flushUpdates(() => fireEvent.press(getItemRow(itemName)));
}
