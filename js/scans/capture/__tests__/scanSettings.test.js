import {getScanSettings} from '../scanSettings';

test.each([
  ['lowerLeg', 62, 3],
  ['lowerLeg', null, 3],
  ['lowerLeg', 12, 2],
  ['foot', 62, 2],
  ['hand', 62, 2],
])('getScanSettings gives %s at age %s a voxel size of %i mm', (bodySegment, ageYears, expectedVoxelSizeMm) => {
  expect(getScanSettings({bodySegment, ageYears}).voxelSizeMm).toBe(expectedVoxelSizeMm);
});
