import fieldLimits from '../../api/generated/fieldLimits.json';

/** A signature is stored in these logical coordinates, whatever the size of the screen that it was drawn on. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 240;
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`;
export const SIGNATURE_STROKE_WIDTH = 4;

const MAX_PATH_LENGTH = fieldLimits.ProofOfDelivery.signaturePath.maxLength;
const MINIMUM_POINT_COUNT = 6;

function formatPoint({x, y}, padWidth) {
  const scale = SIGNATURE_WIDTH / padWidth;
  const toCoordinate = (value, limit) => Math.round(Math.min(Math.max(value * scale, 0), limit));
  return `${toCoordinate(x, SIGNATURE_WIDTH)} ${toCoordinate(y, SIGNATURE_HEIGHT)}`;
}

function appendCommands(path, commands) {
  return path.length + commands.length > MAX_PATH_LENGTH ? path : path + commands;
}

/** Starts a stroke at a point of a pad that is padWidth wide. Its first segment has no length, so a tap is a dot. */
export function startStroke(path, point, padWidth) {
  const coordinates = formatPoint(point, padWidth);
  return appendCommands(path, `M${coordinates}L${coordinates}`);
}

export function extendStroke(path, point, padWidth) {
  const command = `L${formatPoint(point, padWidth)}`;
  return path.endsWith(command) ? path : appendCommands(path, command);
}

/** Returns whether the path is more than an accidental touch. */
export function isSignatureDrawn(path) {
  return path.split('L').length > MINIMUM_POINT_COUNT;
}
