/** Predicts the fields that the server sets, so that a local copy has the shape of a pulled record. */

const CREATION_FIELDS = {
  patient: ({author}) => ({createdBy: author.memberId, deletedAt: null}),
  evaluation: ({author, now}) => ({clinicianId: author.memberId, createdAt: now}),
  scan: () => ({uploadState: 'pending'}),
  catalogItem: () => ({sortIndex: Number.MAX_SAFE_INTEGER}),
  order: ({author, now}) => ({
    number: null,
    clinicId: author.clinicId,
    status: 'draft',
    holdReason: '',
    statusBeforeHold: null,
    submissionId: null,
    snapshot: null,
    isRush: false,
    promisedDate: null,
    carrier: '',
    trackingNumber: '',
    problem: null,
    additionalScanIds: [],
    fabricatorId: null,
    billingCodes: [],
    sourceOrderId: null,
    sourceKind: null,
    remakeReason: '',
    areMeasurementsConfirmed: false,
    createdBy: author.memberId,
    createdAt: now,
  }),
  comment: ({author, now}) => ({
    authorId: author.memberId,
    authorName: author.displayName,
    authorClinicKind: author.clinicKind,
    at: now,
  }),
  attachment: ({now}) => ({uploadState: 'pending', createdAt: now}),
};

const getUpdateTime = ({now}) => ({updatedAt: now});
const getArchiveTime = ({payload, base, now}) => ({archivedAt: payload.isArchived ? (base?.archivedAt ?? now) : null});

const SAVE_FIELDS = {
  patient: getUpdateTime,
  order: getUpdateTime,
  evaluation: ({payload, base, now}) => ({
    updatedAt: now,
    completedAt: payload.status === 'complete' ? (base?.completedAt ?? now) : null,
  }),
  catalogItem: getArchiveTime,
  fabricator: getArchiveTime,
};

export function getCreationFields(type, context) {
  return CREATION_FIELDS[type]?.(context);
}

export function getSaveFields(type, context) {
  return SAVE_FIELDS[type]?.(context);
}
