import {listMeasurementSides} from '../../catalog/bodyRegions';
import {formatBillingCode} from '../../orders/billing/billingLines';
import {formatDeviceTitle, formatOrderNumber} from '../../orders/orderText';
import {formatDate, formatTime} from '../../utilities/dates';
import {createPrintDocument, html, renderFields} from '../../utilities/printDocument';
import {SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX} from './signaturePath';

/** Returns the signed billing lines or, when there are none, the device itself, once for each side. */
function listItems({items, deviceName}, order) {
  if (items.length > 0) {
    return items;
  }
  const sides = listMeasurementSides(order.snapshot.bodyRegion, order.side);
  return sides.map((side) => ({code: '', description: deviceName, quantity: 1, side}));
}

function renderItems(items, t) {
  const headings = [
    'orders:billing.hcpcsCode',
    'orders:billing.description',
    'orders:editor.side',
    'orders:billing.quantity',
  ];
  const rows = items.map((item) => {
    const cells = [
      html`<b>${item.code && formatBillingCode(item)}</b>`,
      item.description,
      item.side !== 'na' && t(`common:side.${item.side}`),
      item.quantity,
    ];
    return html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  });
  return html`<table>
    <tr>
      ${headings.map((key) => html`<th>${t(key)}</th>`)}
    </tr>
    ${rows}
  </table>`;
}

/** Returns the HTML of a signed proof of delivery. What the signer agreed to comes from the frozen `proof`. */
export function createProofOfDeliveryHtml({proof, order, clinic}, t) {
  const title = t('deliveries:proof.title');
  const deliveryFields = [
    {label: t('orders:specs.patient'), value: proof.patientName},
    {label: t('deliveries:proof.date'), value: formatDate(proof.signedAt)},
    {label: t('deliveries:proof.address'), value: proof.address},
    {label: t('orders:editor.device'), value: formatDeviceTitle({deviceName: proof.deviceName, side: order.side}, t)},
  ];
  const signerFields = [
    {label: t('deliveries:proof.signedBy'), value: proof.signerName},
    {label: t('deliveries:proof.signerRelationship'), value: proof.signerRelationship || t('deliveries:proof.self')},
    {label: t('deliveries:proof.signedAt'), value: `${formatDate(proof.signedAt)}, ${formatTime(proof.signedAt)}`},
  ];
  const body = html`
    <header>
      <div>
        <h1>${title}</h1>
        <div>${formatOrderNumber(order, t)}</div>
      </div>
      <div>
        <div class="large">${clinic.name}</div>
        <div>${clinic.address}</div>
        <div>${clinic.phone}</div>
      </div>
    </header>
    <h2>${t('deliveries:detail.title')}</h2>
    ${renderFields(deliveryFields)}
    <h2>${t('deliveries:proof.items')}</h2>
    ${renderItems(listItems(proof, order), t)}
    <h2>${t('deliveries:proof.signature')}</h2>
    <p>${t('deliveries:proof.statement')}</p>
    <svg
      viewBox="${SIGNATURE_VIEW_BOX}"
      width="300"
      style="display: block; margin-bottom: 6pt; border-bottom: 1px solid">
      <path
        d="${proof.signaturePath}"
        fill="none"
        stroke="#000"
        stroke-width="${SIGNATURE_STROKE_WIDTH}"
        stroke-linecap="round"
        stroke-linejoin="round" />
    </svg>
    ${renderFields(signerFields)}
  `;
  return createPrintDocument(title, body);
}
