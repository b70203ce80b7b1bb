export const TEST_NOW = new Date('2027-01-11T15:00:00.000Z');
export const TEST_CLINIC_ID = 'c0000000-0000-4000-8000-000000000001';
export const TEST_LAB_ID = 'c0000000-0000-4000-8000-000000000002';
export const TEST_MEMBER_ID = 'a0000000-0000-4000-8000-000000000001';
const TEST_USER_ID = 'b0000000-0000-4000-8000-000000000001';

const TEST_INSTANT = '2027-01-08T15:00:00.000Z';
const typesByRecord = new WeakMap();
let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** Returns the feed change that delivers a record made by one of this module's builders. */
export function toFeedChange(record) {
  if (!typesByRecord.has(record)) {
    throw new Error(`record ${record.id} is not the return value of a builder such as createTestPatient(overrides)`);
  }
  return {type: typesByRecord.get(record), id: record.id, record};
}

function defineBuilder(type, getDefaults) {
  return (overrides) => {
    const record = {id: createTestId(), version: 1, lastMutationId: createTestId(), ...getDefaults(), ...overrides};
    typesByRecord.set(record, type);
    return record;
  };
}

export function createTestAccount({
  role = 'clinician',
  clinicKind = role === 'technician' ? 'lab' : 'practice',
  state = 'active',
} = {}) {
  const clinic =
    clinicKind === 'lab'
      ? {id: TEST_LAB_ID, name: 'Harbor Fabrication', kind: 'lab'}
      : {id: TEST_CLINIC_ID, name: 'Northgate O&P', kind: 'practice'};
  return {
    user: {id: TEST_USER_ID, email: 'dana@example.com', displayName: 'Dana Whitfield', hasPassword: true},
    membership: {id: TEST_MEMBER_ID, state, role: state === 'pending' ? null : role, pushOptIn: true, clinic},
  };
}

export const createTestClinic = defineBuilder('clinic', () => ({
  id: TEST_CLINIC_ID,
  name: 'Northgate O&P',
  kind: 'practice',
  orderPrefix: 'NG',
  timeZone: 'America/Los_Angeles',
  address: '410 Northgate Way, Seattle, WA',
  phone: '206-555-0100',
  labCode: null,
}));

export const createTestMember = defineBuilder('member', () => ({
  displayName: 'Alex Moreno',
  role: 'clinician',
  state: 'active',
}));

export const createTestLabLink = defineBuilder('labLink', () => ({
  labClinicId: TEST_LAB_ID,
  labName: 'Harbor Fabrication',
  labAddress: '22 Dock Street, Tacoma, WA',
  labPhone: '253-555-0100',
  unlinkedAt: null,
}));

export const createTestCatalogItem = defineBuilder('catalogItem', () => ({
  category: 'orthosis',
  name: 'Solid AFO',
  bodyRegion: 'lowerLeg',
  leadTimeDays: 10,
  measurementTemplate: [
    {key: 'calfCircumference', label: 'Calf circumference', hint: '', kind: 'circumference', minMm: 150, maxMm: 600},
    {key: 'footLength', label: 'Foot length', hint: '', kind: 'length', minMm: 90, maxMm: 340},
  ],
  optionalMeasurements: [],
  options: [
    {
      key: 'material',
      label: 'Material',
      type: 'choice',
      isPerSide: false,
      defaultValue: 'polypropylene',
      choices: [
        {value: 'polypropylene', label: 'Polypropylene'},
        {value: 'copolymer', label: 'Copolymer'},
      ],
      min: null,
      max: null,
      unit: '',
    },
  ],
  billingCodes: [{code: 'L1960', description: 'AFO, posterior solid ankle, custom', isDefault: true}],
  sortIndex: 0,
  archivedAt: null,
}));

export const createTestPatient = defineBuilder('patient', () => ({
  firstName: 'María',
  lastName: 'Álvarez',
  dob: '1964-03-04',
  sex: 'f',
  mrn: '',
  phone: '',
  email: '',
  address: '',
  payer: '',
  materialAllergies: '',
  notes: '',
  emailOptIn: false,
  createdBy: TEST_MEMBER_ID,
  updatedAt: TEST_INSTANT,
  deletedAt: null,
}));

export const createTestEvaluation = defineBuilder('evaluation', () => ({
  patientId: createTestId(),
  clinicianId: TEST_MEMBER_ID,
  status: 'complete',
  side: 'right',
  level: 'ankleFoot',
  diagnoses: [{code: 'M21.371', system: 'ICD-10-CM', label: 'Foot drop, right foot'}],
  catalogItemIds: [],
  weightKg: null,
  activityLevel: null,
  notes: '',
  measurements: [
    {key: 'calfCircumference', name: 'Calf circumference', side: 'right', value: 335, unit: 'mm', source: 'manual'},
    {key: 'footLength', name: 'Foot length', side: 'right', value: 245, unit: 'mm', source: 'manual'},
  ],
  createdAt: TEST_INSTANT,
  updatedAt: TEST_INSTANT,
  completedAt: TEST_INSTANT,
}));

export const createTestScan = defineBuilder('scan', () => ({
  evaluationId: createTestId(),
  bodySegment: 'lowerLeg',
  side: 'right',
  source: 'lidar',
  format: 'obj',
  vertexCount: 24_000,
  byteCount: 1_500_000,
  sha256: '0'.repeat(64),
  capturedAt: TEST_INSTANT,
  landmarks: [],
  uploadState: 'done',
}));

export const createTestOrder = defineBuilder('order', () => ({
  number: 'NG-2027-00001',
  clinicId: TEST_CLINIC_ID,
  patientId: createTestId(),
  evaluationId: createTestId(),
  catalogItemId: null,
  labClinicId: TEST_LAB_ID,
  side: 'right',
  options: {},
  labInstructions: '',
  dueDate: '2027-01-25',
  scanIds: [],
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
  createdBy: TEST_MEMBER_ID,
  createdAt: TEST_INSTANT,
  updatedAt: TEST_INSTANT,
}));

export const createTestOrderEvent = defineBuilder('orderEvent', () => ({
  orderId: createTestId(),
  action: 'submitOrder',
  fromStatus: 'draft',
  toStatus: 'submitted',
  actorId: TEST_MEMBER_ID,
  actorName: 'Dana Whitfield',
  actorClinicKind: 'practice',
  note: '',
  at: TEST_INSTANT,
}));

export const createTestComment = defineBuilder('comment', () => ({
  orderId: createTestId(),
  authorId: TEST_MEMBER_ID,
  authorName: 'Dana Whitfield',
  authorClinicKind: 'practice',
  body: 'Please pad the navicular.',
  at: TEST_INSTANT,
}));

export const createTestDelivery = defineBuilder('delivery', () => ({
  orderId: createTestId(),
  scheduledAt: '2027-01-12T18:00:00.000Z',
  locationType: 'clinic',
  address: '',
  recipient: 'María Álvarez',
  note: '',
  state: 'scheduled',
  fittingNote: '',
  failReason: '',
  completedAt: null,
  proofOfDelivery: null,
  messages: [],
}));

export const createTestPreset = defineBuilder('preset', () => ({
  catalogItemId: createTestId(),
  name: 'Usual AFO',
  options: {material: 'copolymer'},
}));

export const createTestFabricator = defineBuilder('fabricator', () => ({
  name: 'Our workshop',
  kind: 'workshop',
  phone: '',
  email: '',
  archivedAt: null,
}));
