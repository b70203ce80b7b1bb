export const BODY_SEGMENTS = [
  'foot',
  'ankleFoot',
  'knee',
  'kneeAnkleFoot',
  'hip',
  'wristHand',
  'elbow',
  'shoulder',
  'cervical',
  'thoracolumbosacral',
  'cranium',
];

export const AMPUTATION_LEVELS = [
  'toe',
  'partialFoot',
  'syme',
  'transtibial',
  'kneeDisarticulation',
  'transfemoral',
  'hipDisarticulation',
  'partialHand',
  'wristDisarticulation',
  'transradial',
  'elbowDisarticulation',
  'transhumeral',
  'shoulderDisarticulation',
];

export const ACTIVITY_LEVELS = ['K0', 'K1', 'K2', 'K3', 'K4'];

const LEVELS_BY_BODY_REGION = {
  foot: 'foot',
  lowerLeg: 'ankleFoot',
  wholeLeg: 'kneeAnkleFoot',
  knee: 'knee',
  hand: 'wristHand',
  torso: 'thoracolumbosacral',
  head: 'cranium',
  transtibial: 'transtibial',
  transfemoral: 'transfemoral',
  transradial: 'transradial',
};

/** Returns the level that the first device implies, or "" when there is no device. */
export function suggestLevel(devices) {
  return devices.length > 0 ? LEVELS_BY_BODY_REGION[devices[0].bodyRegion] : '';
}
