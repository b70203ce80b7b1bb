// In these labels the side is that of the brain or the heart, not that of the affected limb.
const NON_LIMB_SIDE_PATTERN = /(cerebral|cerebellar|carotid|vertebral) arter|cerebrum|ventric|heart/i;

/** Returns 'left' or 'right' when a diagnosis label names exactly one side of the body, and otherwise null. */
export function getDiagnosisSide({label}) {
  const isLeft = /\bleft\b/i.test(label);
  const isRight = /\bright\b/i.test(label);
  if (isLeft === isRight || NON_LIMB_SIDE_PATTERN.test(label)) {
    return null;
  }
  return isLeft ? 'left' : 'right';
}

/** Returns whether the diagnosis names the side opposite to a one-sided evaluation's. */
export function namesOppositeSide(diagnosis, evaluationSide) {
  const diagnosisSide = getDiagnosisSide(diagnosis);
  return ['left', 'right'].includes(evaluationSide) && diagnosisSide !== null && diagnosisSide !== evaluationSide;
}
