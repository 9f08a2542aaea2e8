import type { Order } from '@/services/generated';

import { renderBagLabels, renderPickupList } from './printDocuments';
import { buildOrder, buildOrderLine } from '../../../test/factories';
import { buildSchoolInstant } from '../../../test/schoolTime';

function extractBodyText(html: string) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}

it('prints the number, name, pickup time, lines and special request on a label', () => {
  const order = buildOrder({ orderNumber: 142, specialRequest: 'Extra crispy' });

  expect(extractBodyText(renderBagLabels([order]))).toBe(
    '142 Maya Núñez Pickup 12:00 · Lunch · Jan 13 1× Pepperoni Slice Extra crispy',
  );
});

it('prints the same label for every payment method', () => {
  const cashLabel = renderBagLabels([buildOrder({ paymentMethod: 'cash' })]);

  expect(renderBagLabels([buildOrder({ paymentMethod: 'student_id' })])).toBe(cashLabel);
});

it('prints labels in pickup order', () => {
  const html = renderBagLabels([
    buildOrder({ lastName: 'Adams', pickupStartsAt: buildSchoolInstant('12:10') }),
    buildOrder({ lastName: 'Zhang' }),
  ]);

  expect(extractBodyText(html)).toMatch(/Zhang.*Adams/);
});

it('prints the pickup list by last name', () => {
  const html = renderPickupList(
    [buildOrder({ lastName: 'Zhang' }), buildOrder({ lastName: 'Adams' })],
    'Lunch',
  );

  expect(extractBodyText(html)).toMatch(/Adams, Maya.*Zhang, Maya/);
});

it.each([
  ['bag labels', renderBagLabels],
  ['the pickup list', (orders: Order[]) => renderPickupList(orders, 'Lunch')],
])('escapes names, items and special requests in %s', (_name, renderHtml) => {
  const text = '<img src="x"> &';
  const order = buildOrder({
    firstName: text,
    lastName: text,
    specialRequest: text,
    lines: [buildOrderLine({ nameSnapshot: text })],
  });

  const html = renderHtml([order]);

  expect(html).not.toContain('<img');
  expect(html.match(/&#60;img src=&#34;x&#34;&#62; &#38;/g)).toHaveLength(4);
});
