import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import {RECORD_TABLES} from '../../js/storage/recordTables';
import {EDITABLE_TYPES} from './recordOperations';

/** Each check yields one sentence for each broken promise. `feeds` holds each clinic's records by type and id. */

const LAB_RECORD_TYPES = ['clinic', 'member', 'order', 'orderEvent', 'comment', 'scan', 'attachment'];
const TYPES_CREATED_WITHOUT_SAVE = ['catalogItem', 'delivery'];
const VERSIONED_MUTATION_PATTERN = /^(save|delete|restore)/;

const describeEntry = ({device, mutation}) =>
  `${mutation.type} ${mutation.id} of ${device.name} on ${mutation.recordId}`;
const getTokens = (text) => text.match(/\[\d+\]/g) ?? [];

function* checkConvergence({devices, feeds, deviceStates}) {
  for (const device of devices) {
    for (const type of Object.keys(RECORD_TABLES)) {
      const expected = feeds.get(device.clinic)[type];
      const actual = deviceStates.get(device).records[type];
      for (const id of new Set([...expected.keys(), ...actual.keys()])) {
        if (!isEqual(actual.get(id), expected.has(id) ? {...expected.get(id), isPending: false} : undefined)) {
          yield `${type} ${id} is ${JSON.stringify(actual.get(id))} on ${device.name} and ${JSON.stringify(expected.get(id))} on the server`;
        }
      }
    }
  }
}

function* checkOutcomes({history, deviceStates}) {
  for (const entry of history.entriesByMutationId.values()) {
    const {id, type} = entry.mutation;
    const isApplied = history.appliedIds.has(id);
    const isShownAsRejected = deviceStates.get(entry.device).rejectedIds.has(id);
    if (isApplied && (isShownAsRejected || history.rejectionCodesById.has(id))) {
      yield `${describeEntry(entry)} was both applied and rejected`;
    }
    // A write that a kill interrupted never told its user "Saved". An audit entry holds nothing to show.
    if (!isApplied && !isShownAsRejected && entry.isCommitted && type !== 'recordAccess') {
      yield `${describeEntry(entry)} was neither applied nor shown as rejected`;
    }
  }
}

/** A save that was doubled, lost, or written over an unseen edit breaks the record's tokens or its version. */
function* checkSaves({feeds, appliedEntriesByRecordId}) {
  for (const feed of feeds.values()) {
    for (const [type, {textField}] of Object.entries(EDITABLE_TYPES)) {
      for (const record of feed[type]?.values() ?? []) {
        const entries = appliedEntriesByRecordId[record.id] ?? [];
        const mutations = entries
          .map(({mutation}) => mutation)
          .filter((item) => VERSIONED_MUTATION_PATTERN.test(item.type));
        const expectedTokens = mutations.flatMap(({payload}) => getTokens(payload[textField] ?? '').slice(-1));
        const expectedVersion = mutations.length + (TYPES_CREATED_WITHOUT_SAVE.includes(type) ? 1 : 0);
        if (
          record.version !== expectedVersion ||
          !isEqual(getTokens(record[textField]).sort(), expectedTokens.sort())
        ) {
          yield `${type} ${record.id} has version ${record.version} and text "${record[textField]}", expected version ${expectedVersion} and tokens ${expectedTokens}`;
        }
      }
    }
  }
}

/** A comment or a status change exists exactly if its mutation was applied, and starts from the status that was seen. */
function* checkTimelines({history, practiceFeeds}) {
  for (const entry of history.entriesByMutationId.values()) {
    const {id, type, recordId, payload, expectedStatus} = entry.mutation;
    const isComment = type === 'addComment';
    const isStatusChange =
      type === 'submitOrder' || (expectedStatus && !['updateFabrication', 'addOrderScan'].includes(type));
    const feed = practiceFeeds.find(({order}) => order.has(isComment ? payload.orderId : recordId));
    if (!feed || !(isComment || isStatusChange)) {
      continue;
    }
    const record = isComment ? feed.comment.get(recordId) : feed.orderEvent.get(id);
    if (Boolean(record) !== history.appliedIds.has(id)) {
      yield `${describeEntry(entry)} has applied=${history.appliedIds.has(id)} and record ${JSON.stringify(record)}`;
    } else if (record && expectedStatus && record.fromStatus !== expectedStatus) {
      yield `${describeEntry(entry)} expected ${expectedStatus} and was applied on ${record.fromStatus}`;
    }
  }
}

/** A version conflict needs a base that was itself rejected, or another device's save on the same base. */
function* checkConflicts({history, appliedEntries}) {
  const successorsByBaseId = groupBy(
    appliedEntries.filter(({mutation}) => VERSIONED_MUTATION_PATTERN.test(mutation.type)),
    'mutation.baseMutationId',
  );
  for (const [id, code] of history.rejectionCodesById) {
    const entry = history.entriesByMutationId.get(id);
    const baseIds = [entry.mutation.baseMutationId, entry.mutation.evaluationBaseMutationId].filter(Boolean);
    const isStale = (baseId) =>
      !history.appliedIds.has(baseId) || successorsByBaseId[baseId]?.some(({device}) => device !== entry.device);
    if (code === 'version_conflict' && baseIds.length > 0 && !baseIds.some(isStale)) {
      yield `${describeEntry(entry)} conflicted with its own device's edit`;
    }
  }
}

function* checkLabFeed({labFeed, practiceFeeds}) {
  const sharedOrders = practiceFeeds
    .flatMap(({order}) => [...order.values()])
    .filter((order) => order.status !== 'draft' && order.labClinicId);
  const sharedOrderIds = new Set(sharedOrders.map(({id}) => id));
  const sharedScanIds = new Set(
    sharedOrders.flatMap((order) => [...order.snapshot.scanIds, ...order.additionalScanIds]),
  );
  const isShared = (type, {id, orderId}) =>
    type === 'scan' ? sharedScanIds.has(id) : sharedOrderIds.has(orderId ?? id);

  for (const [type, recordsById] of Object.entries(labFeed)) {
    for (const record of recordsById.values()) {
      if (!LAB_RECORD_TYPES.includes(type) || !(['clinic', 'member'].includes(type) || isShared(type, record))) {
        yield `the lab holds ${type} ${record.id}, which is not shared with it`;
      }
    }
  }
  for (const {id, status} of sharedOrders) {
    if (labFeed.order.get(id)?.status !== status) {
      yield `order ${id} is ${status} in its practice and ${labFeed.order.get(id)?.status} in the lab`;
    }
  }
}

function* checkUploads({practiceFeeds}) {
  for (const {id, uploadState} of practiceFeeds.flatMap(({scan, attachment}) => [
    ...scan.values(),
    ...attachment.values(),
  ])) {
    if (uploadState !== 'done') {
      yield `the file of ${id} is ${uploadState}`;
    }
  }
}

async function indexRecords(readRecords) {
  const recordsByType = {};
  for (const type of Object.keys(RECORD_TABLES)) {
    recordsByType[type] = new Map((await readRecords(type)).map((record) => [record.id, record]));
  }
  return recordsByType;
}

/** Compares the settled devices and their history with the server's feeds, which it reads over HTTP by itself. */
export async function findViolations({practices, lab, devices, history}) {
  const feeds = new Map();
  for (const {clinic, admin} of [...practices, lab]) {
    feeds.set(clinic, await indexRecords((type) => admin.fetchRecords(type)));
  }
  const deviceStates = new Map();
  for (const device of devices) {
    const rejectedIds = new Set((await device.getRejectedChanges()).map(({id}) => id));
    deviceStates.set(device, {rejectedIds, records: await indexRecords((type) => device.getRecords(type))});
  }
  const appliedEntries = [...history.appliedIds].map((id) => history.entriesByMutationId.get(id));
  const state = {
    devices,
    history,
    feeds,
    deviceStates,
    labFeed: feeds.get(lab.clinic),
    practiceFeeds: practices.map(({clinic}) => feeds.get(clinic)),
    appliedEntries,
    appliedEntriesByRecordId: groupBy(appliedEntries, 'mutation.recordId'),
  };
  const checks = [
    checkConvergence,
    checkOutcomes,
    checkSaves,
    checkTimelines,
    checkConflicts,
    checkLabFeed,
    checkUploads,
  ];
  return [...history.violations, ...checks.flatMap((check) => [...check(state)])];
}
