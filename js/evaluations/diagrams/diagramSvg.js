import kebabCase from 'lodash/kebabCase';

import {DIAGRAM_HEIGHT, DIAGRAM_WIDTH} from './diagramDefinitions';
import {createDiagramScene} from './diagramScene';

// Dark lines and solid labels stay legible on a monochrome printer.
const PRINT_PALETTE = {
  skin: '#EEF7F7',
  outline: '#087575',
  guide: '#526869',
  markers: {idle: {stroke: '#0E2425', background: '#0E2425', foreground: '#FFFFFF'}},
};

function formatAttributes(attributes) {
  return Object.entries(attributes)
    .map(([name, value]) => `${kebabCase(name)}="${value}"`)
    .join(' ');
}

/** Returns the body drawing as SVG markup for a printed page. The element has a viewBox and no fixed size. */
export function createDiagramSvg({bodyRegion, side, measurementKeys}) {
  const {transform, paths, labels} = createDiagramScene({bodyRegion, side, measurementKeys, palette: PRINT_PALETTE});
  const pathElements = paths.map((path) => `<path ${formatAttributes(path)}/>`);
  const labelElements = labels.map(
    ({letter, circle, text}) => `<circle ${formatAttributes(circle)}/><text ${formatAttributes(text)}>${letter}</text>`,
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}" font-weight="700">` +
    `<g transform="${transform}">${pathElements.join('')}</g>${labelElements.join('')}</svg>`
  );
}
