const VERTEX_COUNT = 5000;

/** Returns the smallest OBJ text that the server accepts as a scan. */
export function createScanFile() {
  const vertexLines = Array.from(
    {length: VERTEX_COUNT},
    (_, index) => `v ${index % 100} ${Math.floor(index / 100)} 0\n`,
  );
  return `${vertexLines.join('')}f 1 2 101\n`;
}

export function createScanPayload(evaluationId, {sha256, byteCount}) {
  return {
    evaluationId,
    bodySegment: 'lowerLeg',
    side: 'right',
    source: 'lidar',
    format: 'obj',
    vertexCount: VERTEX_COUNT,
    byteCount,
    sha256,
    capturedAt: new Date().toISOString(),
    landmarks: [],
  };
}

/** Stores a scan's file on a TestDevice and creates its record. */
export async function createScan(device, evaluationId) {
  const id = device.runtime.createId();
  const fileFields = await device.runtime.fileCache.storeFile({
    type: 'scan',
    id,
    extension: 'obj',
    content: createScanFile(),
  });
  return device.write((batch) =>
    batch.save('scan', {base: null, id, payload: createScanPayload(evaluationId, fileFields)}),
  );
}
