import {extendStroke, isSignatureDrawn, startStroke} from '../proof/signaturePath';

test('a stroke is scaled from the pad to logical coordinates', () => {
  expect(startStroke('', {x: 150, y: 60}, 300)).toBe('M300 120L300 120');
});

test('a point outside the pad is clamped to its edge', () => {
  expect(extendStroke('M0 0', {x: -20, y: 500}, 300)).toBe('M0 0L0 240');
});

test('a single tap is not a signature', () => {
  expect(isSignatureDrawn(startStroke('', {x: 10, y: 10}, 300))).toBe(false);
});
