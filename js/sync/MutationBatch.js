import upperFirst from 'lodash/upperFirst';
import {getCreationFields, getSaveFields} from './localFields';

/**
 * @typedef {{type: string, id: string, create?: object, patch?: object, isDeletion?: boolean}} LocalChange
 * @typedef {{recordType: string, orderNumber?: string, mutation: object, changes: LocalChange[]}} OutboxEntry
 */

function getVersionPrecondition(base) {
  return {version: base.version, baseMutationId: base.lastMutationId};
}

/** Collects mutations with their optimistic changes. `base` is always the copy that the user saw. */
export class MutationBatch {
  /** @type {OutboxEntry[]} */
  entries = [];

  /** @param {{memberId: string, displayName: string, clinicId: string, clinicKind: string}} options.author */
  constructor({author, now, createId}) {
    this.author = author;
    this.now = now;
    this.createId = createId;
  }

  /** Creates a record (base is null) or replaces its editable fields. Returns the base for the next save. */
  save(type, {base, id, payload, localFields}) {
    const mutationType = `save${upperFirst(type)}`;
    const fields = {...payload, ...getSaveFields(type, {payload, base, now: this.now}), ...localFields};
    return base
      ? this.addUpdate(mutationType, type, base, payload, fields)
      : this.addCreation(mutationType, type, id, payload, fields);
  }

  /** Adds a comment or an attachment, and returns it. */
  append(type, {id, payload}) {
    return this.addCreation(`add${upperFirst(type)}`, type, id, payload, payload);
  }

  /** Deletes a record. A patient is only marked with deletedAt, and is returned. */
  remove(type, base) {
    const mutationType = `delete${upperFirst(type)}`;
    if (type === 'patient') {
      return this.addUpdate(mutationType, type, base, {}, {deletedAt: this.now});
    }
    const mutation = this.createMutation(mutationType, base.id, {}, getVersionPrecondition(base));
    this.entries.push({recordType: type, mutation, changes: [{type, id: base.id, isDeletion: true}]});
    return null;
  }

  restore(type, base) {
    return this.addUpdate(`restore${upperFirst(type)}`, type, base, {}, {deletedAt: null});
  }

  /**
   * Adds a command on an order, and returns the order's local copy.
   * @param {string} [options.toStatus] The status after the command. It also adds the timeline event.
   * @param {object} [options.evaluation] For submitOrder: the evaluation that the user saw.
   * @param {LocalChange[]} [options.changes] Effects on other records, such as the delivery.
   */
  command(mutationType, order, {payload = {}, toStatus, orderFields, note = '', evaluation, changes = []} = {}) {
    const isSubmission = mutationType === 'submitOrder';
    const precondition = isSubmission
      ? {
          ...getVersionPrecondition(order),
          evaluationVersion: evaluation.version,
          evaluationBaseMutationId: evaluation.lastMutationId,
        }
      : {expectedStatus: order.status, submissionId: order.submissionId};
    const mutation = this.createMutation(mutationType, order.id, payload, precondition);
    const patch = {
      updatedAt: this.now,
      ...(toStatus && {status: toStatus}),
      ...(isSubmission && {submissionId: mutation.id}),
      ...orderFields,
    };
    const eventChanges = toStatus ? [this.createEventChange(mutation, order.status, toStatus, note)] : [];
    const otherChanges = [...changes, ...eventChanges].map((change) =>
      change.create
        ? {...change, create: {...change.create, id: change.id, version: 1, lastMutationId: mutation.id}}
        : change,
    );
    this.entries.push({
      recordType: 'order',
      // Names the order in a rejection, also after a pull-back has removed it from a lab's device.
      orderNumber: order.number,
      mutation,
      changes: [{type: 'order', id: order.id, patch}, ...otherChanges],
    });
    return {...order, ...patch, isPending: true};
  }

  /** Reports a print or an export to the audit log. */
  recordAccess(action, recordType, recordId) {
    const mutation = this.createMutation('recordAccess', recordId, {action, recordType});
    this.entries.push({recordType, mutation, changes: []});
  }

  /** @private */
  createMutation(type, recordId, payload, precondition) {
    return {id: this.createId(), type, recordId, createdAt: this.now, payload, ...precondition};
  }

  /** @private */
  addCreation(mutationType, type, requestedId, payload, fields) {
    const id = requestedId ?? this.createId();
    const mutation = this.createMutation(mutationType, id, payload);
    const create = {...getCreationFields(type, this), ...fields, id, version: 1, lastMutationId: mutation.id};
    this.entries.push({recordType: type, mutation, changes: [{type, id, create}]});
    return {...create, isPending: true};
  }

  /** @private */
  addUpdate(mutationType, type, base, payload, fields) {
    const mutation = this.createMutation(mutationType, base.id, payload, getVersionPrecondition(base));
    const patch = {...fields, version: base.version + 1, lastMutationId: mutation.id};
    this.entries.push({recordType: type, mutation, changes: [{type, id: base.id, patch}]});
    return {...base, ...patch, isPending: true};
  }

  /** @private The server gives the event the mutation's id, so the pulled event replaces this one. */
  createEventChange(mutation, fromStatus, toStatus, note) {
    const {memberId, displayName, clinicKind} = this.author;
    return {
      type: 'orderEvent',
      id: mutation.id,
      create: {
        orderId: mutation.recordId,
        action: mutation.type,
        fromStatus,
        toStatus,
        actorId: memberId,
        actorName: displayName,
        actorClinicKind: clinicKind,
        note,
        at: this.now,
      },
    };
  }
}
