import {formatMeasurement} from '../../catalog/measurementUnits';
import {getMarkerLetter} from '../../evaluations/diagrams/diagramScene';
import {createDiagramSvg} from '../../evaluations/diagrams/diagramSvg';
import {formatDate} from '../../utilities/dates';
import {createPrintDocument, html, renderFields, trustMarkup} from '../../utilities/printDocument';
import {groupSpecsByKey, partitionOptionRows} from '../orderSnapshot';
import {formatDeviceTitle, formatHoldReason, formatOrderNumber} from '../orderText';
import {describeClinicalContext} from '../specsText';

function renderHeading(title) {
  return html`<h2>${title}</h2>`;
}

/** Renders rows of groupSpecsByKey, with Left and Right columns when hasSideColumns is set. */
function renderSpecTable({rows, hasSideColumns, renderLabel, renderValue}, t) {
  const renderCell = (entry) => html`<td>${entry ? renderValue(entry) : '–'}</td>`;
  const renderCells = (row) =>
    hasSideColumns ? [renderCell(row.left), renderCell(row.right)] : renderCell(row.entries[0]);
  const header = html`<tr>
    <th></th>
    <th>${t('common:side.left')}</th>
    <th>${t('common:side.right')}</th>
  </tr>`;
  const body = rows.map(
    (row, index) =>
      html`<tr>
        <td>${renderLabel(row, index)}</td>
        ${renderCells(row)}
      </tr>`,
  );
  return html`<table>
    ${hasSideColumns && header}${body}
  </table>`;
}

function renderMeasurements({measurements, bodyRegion, side}, t) {
  const rows = groupSpecsByKey(measurements);
  const table = {
    rows,
    hasSideColumns: side === 'bilateral',
    renderLabel: (row, index) => html`<b>${getMarkerLetter(index)}</b> ${row.label}`,
    renderValue: ({valueMm, source}) =>
      html`<b>${formatMeasurement(valueMm)}</b><br /><small>${t(`orders:specs.sources.${source}`)}</small>`,
  };
  const diagram = createDiagramSvg({bodyRegion, side, measurementKeys: rows.map(({key}) => key)});
  return html`<h2>${t('orders:specs.measurements')}</h2>
    ${trustMarkup(diagram)}${renderSpecTable(table, t)}`;
}

function renderOptions({options}, t) {
  const {sharedRows, sidedRows} = partitionOptionRows(options);
  const renderers = {
    renderLabel: (row) => row.label,
    renderValue: (option) => html`<b class="text">${option.text}</b>`,
  };
  return [
    sidedRows.length > 0 && [
      renderHeading(t('orders:sheet.optionsBySide')),
      renderSpecTable({...renderers, rows: sidedRows, hasSideColumns: true}, t),
    ],
    sharedRows.length > 0 && [
      renderHeading(t('orders:editor.options')),
      renderSpecTable({...renderers, rows: sharedRows}, t),
    ],
  ];
}

function renderParagraph(title, text) {
  return (
    text &&
    html`<h2>${title}</h2>
      <p class="text">${text}</p>`
  );
}

/** Renders the comments, and the notes of returns to the lab, since the current submission. */
function renderCorrections(timeline, t) {
  const submissionIndex = timeline.map(({action}) => action).lastIndexOf('submitOrder');
  const paragraphs = timeline
    .slice(submissionIndex + 1)
    .filter((entry) => entry.isComment || entry.action === 'returnOrder')
    .map((entry) => {
      const byline = `${entry.authorName ?? entry.actorName} · ${formatDate(entry.at)}`;
      const text = entry.body ?? `${t('orders:timeline.actions.returnOrder')}: ${entry.note}`;
      return html`<p><small>${byline}</small><br /><span class="text">${text}</span></p>`;
    });
  return (
    paragraphs.length > 0 &&
    html`<h2>${t('orders:sheet.comments')}</h2>
      ${paragraphs}`
  );
}

function listAlerts(order, t) {
  return [
    order.isRush && t('orders:rush'),
    order.sourceKind === 'remake' && t('orders:source.remake'),
    ['on_hold', 'cancelled'].includes(order.status) && t(`common:status.${order.status}`),
  ].filter(Boolean);
}

/**
 * Returns the HTML of the order sheet. It is built from the snapshot, so it identifies the patient by initials only.
 * @param {{name: string, address: string, phone: string}} practice
 */
export function createOrderSheetHtml({order, timeline, practice}, t) {
  const {snapshot} = order;
  const number = formatOrderNumber(order, t);
  const scanCount = snapshot.scanIds.length + order.additionalScanIds.length;
  const alerts = listAlerts(order, t).map((alert) => html`<span class="alert">${alert}</span> `);
  const contactFields = [
    {label: t('orders:sheet.practice'), value: practice.name},
    {label: t('orders:specs.clinician'), value: snapshot.clinicianName},
    {label: t('patients:fields.phone'), value: practice.phone},
    {label: t('patients:fields.address'), value: practice.address},
    {label: t('orders:editor.fabricator'), value: snapshot.labName},
    {label: t('orders:scans'), value: scanCount > 0 && t('orders:sheet.scanCount', {count: scanCount})},
  ];
  const body = html`
    <header>
      <div>
        <div class="secondary">${t('orders:sheet.title')}</div>
        <h1>${formatDeviceTitle(snapshot, t)}</h1>
      </div>
      <div>
        <div class="large">${number}</div>
        ${alerts}${order.dueDate && html`<b>${t('orders:due.date', {date: formatDate(order.dueDate)})}</b>`}
      </div>
    </header>
    <h2>${t('orders:sheet.clinicalSummary')}</h2>
    ${renderFields(describeClinicalContext(snapshot, t))}
    <div class="columns">
      <div>${snapshot.measurements.length > 0 && renderMeasurements(snapshot, t)}</div>
      <div>${renderOptions(snapshot, t)}</div>
    </div>
    ${renderParagraph(t('orders:labInstructions'), snapshot.labInstructions)}
    ${renderParagraph(t('orders:sheet.remakeReason'), order.remakeReason)}
    ${order.status === 'on_hold' && renderParagraph(t('common:status.on_hold'), formatHoldReason(order, t))}
    ${renderCorrections(timeline, t)}
    <h2>${t('orders:sheet.contact')}</h2>
    ${renderFields(contactFields)}
  `;
  return createPrintDocument(number, body);
}
