import { MEAL_PERIOD_LABELS, PAYMENT_METHOD_LABELS } from '@/constants/labels';
import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { formatFullName, summarizeOrderLines } from '@/lib/orders/orders';
import { formatCount } from '@/lib/text';
import type { Order } from '@/services/generated';

import { formatPickupTime, groupByPickupTime, sortByLastName } from './staffOrders';

const BASE_CSS = `
  @page { margin: 0.5in }
  * { box-sizing: border-box; margin: 0 }
  body { font: 11pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
  .request { margin-top: 4pt; padding: 2pt 5pt; border: 1.5pt solid; border-radius: 4pt; font-weight: bold }`;

// A label is an inline block, so that a page break never splits it.
const BAG_LABEL_CSS = `
  article { display: inline-block; vertical-align: top; width: 48%; min-height: 1.75in; margin: 1%;
    padding: 10pt; border: 1pt dashed gray; border-radius: 8pt; break-inside: avoid }
  header { display: flex; align-items: center; gap: 10pt; margin-bottom: 6pt }
  h1 { flex: none; font-size: 32pt; line-height: 1 }
  h2 { font-size: 13pt }`;

const PICKUP_LIST_CSS = `
  h1 { font-size: 18pt }
  table { width: 100%; margin-top: 10pt; border-collapse: collapse; font-size: 10pt }
  tr { break-inside: avoid }
  th, td { padding: 5pt; border-bottom: 0.5pt solid gray; text-align: left; vertical-align: top }
  th, .nowrap { white-space: nowrap }
  .name { width: 26% }
  .checkbox { width: 13pt; height: 13pt; border: 1pt solid }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderDocument(title: string, css: string, bodyHtml: string): string {
  return `<!DOCTYPE html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${title}</title><style>${BASE_CSS}${css}</style></head>
      <body>${bodyHtml}</body>
    </html>`;
}

function renderSpecialRequest({ specialRequest }: Order): string {
  return specialRequest === '' ? '' : `<p class="request">${escapeHtml(specialRequest)}</p>`;
}

/** Omits the payment method, since other students see the bag. */
function renderBagLabel(order: Order): string {
  const lines = order.lines.map(
    ({ quantity, nameSnapshot }) => `<p><b>${quantity}×</b> ${escapeHtml(nameSnapshot)}</p>`,
  );
  const date = formatDate(order.serviceDate, 'monthAndDay');
  return `<article>
    <header>
      <h1>${order.orderNumber}</h1>
      <div>
        <h2>${escapeHtml(formatFullName(order))}</h2>
        <p><b>Pickup ${formatPickupTime(order)}</b> · ${MEAL_PERIOD_LABELS[order.mealPeriod]} · ${date}</p>
      </div>
    </header>
    ${lines.join('')}${renderSpecialRequest(order)}
  </article>`;
}

function renderPickupRow(order: Order): string {
  const name = order.lastName ? `${order.lastName}, ${order.firstName}` : formatFullName(order);
  const payment = order.paid ? 'Paid' : PAYMENT_METHOD_LABELS[order.paymentMethod];
  return `<tr>
    <td><div class="checkbox"></div></td>
    <td class="name"><b>${escapeHtml(name)}</b></td>
    <td class="nowrap"><b>${order.orderNumber}</b></td>
    <td class="nowrap">${formatPickupTime(order)}</td>
    <td>${escapeHtml(summarizeOrderLines(order.lines))}${renderSpecialRequest(order)}</td>
    <td class="nowrap">${formatCents(order.totalCents)}</td>
    <td class="nowrap">${payment}</td>
  </tr>`;
}

export function renderBagLabels(orders: Order[]): string {
  const labels = groupByPickupTime(orders).flat().map(renderBagLabel);
  return renderDocument('Bag labels', BAG_LABEL_CSS, labels.join(''));
}

/** `subtitle` names the period and date of `orders`. */
export function renderPickupList(orders: Order[], subtitle: string): string {
  const headings = ['Done', 'Name', 'Number', 'Pickup', 'Items', 'Total', 'Payment'];
  return renderDocument(
    'Pickup list',
    PICKUP_LIST_CSS,
    `<h1>Pickup list</h1>
    <p>${escapeHtml(subtitle)} · ${formatCount(orders.length, 'order')}</p>
    <table>
      <thead><tr>${headings.map((heading) => `<th>${heading}</th>`).join('')}</tr></thead>
      <tbody>${sortByLastName(orders).map(renderPickupRow).join('')}</tbody>
    </table>`,
  );
}
