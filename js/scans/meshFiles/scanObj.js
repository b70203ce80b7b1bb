// The format of stored scans: a welded OBJ in millimeters.

const SPACE = 32;
const LINE_FEED = 10;
const NUMBER_SIGN = 35;
const MINUS = 45;
const DECIMAL_POINT = 46;
const DIGIT_0 = 48;
const DIGIT_9 = 57;
const LETTER_F = 102;
const LETTER_V = 118;

const roundToMicrometers = (value) => Math.round(value * 1000) / 1000;

/** @param {import('../geometry/mesh').Mesh} mesh in millimeters */
export function encodeScanObj({positions, indices}) {
  const lines = ['# Trimline scan, in millimeters'];
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = roundToMicrometers(positions[offset]);
    const y = roundToMicrometers(positions[offset + 1]);
    const z = roundToMicrometers(positions[offset + 2]);
    lines.push(`v ${x} ${y} ${z}`);
  }
  for (let corner = 0; corner < indices.length; corner += 3) {
    lines.push(`f ${indices[corner] + 1} ${indices[corner + 1] + 1} ${indices[corner + 2] + 1}`);
  }
  return `${lines.join('\n')}\n`;
}

/**
 * Decodes a stored scan straight from its bytes, several times faster on Hermes than three's OBJLoader and welding.
 * Returns null for an OBJ that uses more of the format than `v x y z` and `f a b c` lines with plain decimal numbers.
 *
 * @param {Uint8Array} bytes
 * @returns {import('../geometry/mesh').Mesh | null}
 */
export function decodeScanObj(bytes) {
  const coordinates = [];
  const vertexNumbers = [];
  for (let offset = 0, end = bytes.length; offset < end;) {
    const keyword = bytes[offset];
    if ((keyword === LETTER_V || keyword === LETTER_F) && bytes[offset + 1] === SPACE) {
      offset = readThreeNumbers(bytes, offset + 1, keyword === LETTER_V ? coordinates : vertexNumbers);
    } else if (keyword === NUMBER_SIGN) {
      offset = bytes.indexOf(LINE_FEED, offset);
    }
    if (bytes[offset] !== LINE_FEED) {
      return null;
    }
    offset++;
  }
  return createMesh(coordinates, vertexNumbers);
}

/** Appends three numbers, each after one space, to `values`. Returns the offset after them, or -1. */
function readThreeNumbers(bytes, startOffset, values) {
  let offset = startOffset;
  for (let count = 0; count < 3; count++) {
    if (bytes[offset++] !== SPACE) {
      return -1;
    }
    let byte = bytes[offset];
    let divisor = 1;
    if (byte === MINUS) {
      divisor = -1;
      byte = bytes[++offset];
    }
    const firstDigitOffset = offset;
    let digits = 0;
    for (; byte >= DIGIT_0 && byte <= DIGIT_9; byte = bytes[++offset]) {
      digits = digits * 10 + (byte - DIGIT_0);
    }
    if (offset === firstDigitOffset) {
      return -1;
    }
    if (byte === DECIMAL_POINT) {
      for (byte = bytes[++offset]; byte >= DIGIT_0 && byte <= DIGIT_9; byte = bytes[++offset]) {
        digits = digits * 10 + (byte - DIGIT_0);
        divisor *= 10;
      }
    }
    values.push(digits / divisor);
  }
  return offset;
}

function createMesh(coordinates, vertexNumbers) {
  const vertexCount = coordinates.length / 3;
  const indices = new Uint32Array(vertexNumbers.length);
  for (let corner = 0, end = indices.length; corner < end; corner++) {
    const vertexNumber = vertexNumbers[corner];
    if (vertexNumber < 1 || vertexNumber > vertexCount) {
      return null;
    }
    indices[corner] = vertexNumber - 1;
  }
  return indices.length > 0 ? {positions: new Float32Array(coordinates), indices} : null;
}
