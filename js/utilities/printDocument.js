import escape from 'lodash/escape';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === false || value === null || value === undefined ? '' : escape(String(value));
}

/** A template tag that escapes every interpolated value, except the results of html and trustMarkup. */
export function html(strings, ...values) {
  return new Markup(strings.reduce((text, string, index) => text + renderValue(values[index - 1]) + string));
}

/** Marks text that the app generated, such as an SVG drawing, as markup. Never pass it a user's text. */
export function trustMarkup(text) {
  return new Markup(text);
}

const STYLES = `
  @page { margin: 12mm; }
  * { box-sizing: border-box; }
  body { margin: 0; color: #0e2425; font: 9.5pt/1.3 Inter, -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; gap: 16pt; padding-bottom: 8pt; border-bottom: 2pt solid #087575; }
  header > :last-child { text-align: right; }
  h1 { margin: 0; font-size: 18pt; line-height: 1.2; }
  h2 { margin: 10pt 0 4pt; color: #087575; font-size: 8.5pt; letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid; }
  p { margin: 0 0 3pt; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { break-inside: avoid; }
  th, td { padding: 2.5pt 4pt; border-bottom: 0.5pt solid #c5d3d3; text-align: left; vertical-align: top; }
  th, small, .secondary { color: #526869; font-size: 8pt; font-weight: normal; }
  .fields { display: flex; flex-wrap: wrap; gap: 5pt 20pt; }
  .fields small { display: block; }
  .columns { display: flex; gap: 16pt; }
  .columns > * { flex: 1; min-width: 0; }
  .text { white-space: pre-wrap; }
  .large { font-size: 14pt; font-weight: bold; }
  .alert { padding: 0 5pt; border: 1.5pt solid #b42318; border-radius: 3pt; color: #b42318; font-weight: bold; white-space: nowrap; }
`;

/** Renders [{label, value}] as a wrapping row of labeled values, without the empty ones. */
export function renderFields(fields) {
  const cells = fields
    .filter(({value}) => value)
    .map(({label, value}) => html`<div><small>${label}</small><b class="text">${value}</b></div>`);
  return html`<div class="fields">${cells}</div>`;
}

/** Returns the HTML text of a printable page around body, a result of html. */
export function createPrintDocument(title, body) {
  const head = html`<meta charset="utf-8" /><title>${title}</title>`;
  return `<!doctype html><html lang="en"><head>${head.text}<style>${STYLES}</style></head><body>${body.text}</body></html>`;
}
