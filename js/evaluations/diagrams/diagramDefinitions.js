import foot from '../../../json/diagrams/foot.json';
import hand from '../../../json/diagrams/hand.json';
import head from '../../../json/diagrams/head.json';
import knee from '../../../json/diagrams/knee.json';
import lowerLeg from '../../../json/diagrams/lowerLeg.json';
import torso from '../../../json/diagrams/torso.json';
import transfemoral from '../../../json/diagrams/transfemoral.json';
import transradial from '../../../json/diagrams/transradial.json';
import transtibial from '../../../json/diagrams/transtibial.json';
import wholeLeg from '../../../json/diagrams/wholeLeg.json';

export const DIAGRAM_WIDTH = 320;
export const DIAGRAM_HEIGHT = 200;

/**
 * @typedef {object} Marker
 * @property {'ring' | 'line'} shape A ring encircles the body between its end points; a line is a dimension line.
 * @property {number[]} from End point, [x, y].
 * @property {number[]} to End point, [x, y].
 * @property {number[]} label Preferred center of the lettered circle.
 * @property {string} [guides] SVG path of the extension lines from the end points to the landmarks.
 */

/**
 * Drawings by body region. A limb is drawn as a right one. `outlines` and `details` are SVG paths, and `markers` is
 * keyed by measurement key.
 * @type {Record<string, {outlines: string[], details: string[], markers: Record<string, Marker>}>}
 */
export const DIAGRAMS = {foot, lowerLeg, wholeLeg, knee, hand, torso, head, transtibial, transfemoral, transradial};
