const {createHash} = require('crypto');
const {formatScanAsObj, PROGRESS_STEPS} = require('../fakes/scanning/legReplay');

const CALF_LANDMARK = {name: 'calfCircumference', x: -17.1, y: 330, z: 57.9, normal: [0, 1, 0]};

/** Adds the fake scanner's right leg to an evaluation, uploads its file, and returns the scan. */
async function createDemoScan(clinician, evaluation) {
  const {objText, vertexCount} = formatScanAsObj(PROGRESS_STEPS.length - 1);
  const scan = await clinician.createRecord('scan', {
    evaluationId: evaluation.id,
    bodySegment: 'lowerLeg',
    side: 'right',
    source: 'lidar',
    format: 'obj',
    vertexCount,
    byteCount: Buffer.byteLength(objText),
    sha256: createHash('sha256').update(objText).digest('hex'),
    capturedAt: new Date().toISOString(),
    landmarks: [CALF_LANDMARK],
  });

  const form = new FormData();
  form.append('id', scan.id);
  form.append('file', new Blob([objText]), 'scan.obj');
  await clinician.http.post('/scans', form);
  return scan;
}

module.exports = {createDemoScan};
