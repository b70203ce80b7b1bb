import kebabCase from 'lodash/kebabCase';
import {formatMeasurement} from '../catalog/measurementUnits';

/** "Right leg", "Head" */
export function formatLimb(t, {bodySegment, side}) {
  return t(`scans:limbs.${bodySegment}`, {side: t(`common:side.${side}`)});
}

/** "118 × 124 × 305 mm" */
export function formatDimensions(sizeMm) {
  const [x, y, z] = sizeMm.map(Math.round);
  return `${x} × ${y} × ${formatMeasurement(z)}`;
}

/** "NO-2027-00042-right.stl". A region with no side uses its own name. The name never identifies the patient. */
export function createExportFileName({orderNumber, scan, extension}) {
  return `${orderNumber ?? 'scan'}-${scan.side === 'na' ? kebabCase(scan.bodySegment) : scan.side}.${extension}`;
}

/** Returns the text for a MeshFileError, or null for any other error. */
export function getMeshErrorMessage(t, error) {
  return error.name === 'MeshFileError' ? t(`scans:fileErrors.${error.code}`) : null;
}
