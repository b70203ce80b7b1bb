import {randomUUID} from 'crypto';
import lowerFirst from 'lodash/lowerFirst';
import {ApiError} from './ApiError';

const MUTATION_TYPE_PATTERN = /^(save|add|delete)([A-Z]\w+)$/;

/** Every clinic's records and change feed. It knows the 409 rule and the 404 rule, and no rule of the domain. */
export class RecordStore {
  pageSize = 2000;
  #epoch = randomUUID();
  #sequence = 0;
  // In sequence order: a change moves its row to the end.
  #rowsById = new Map();
  #rejectionsByMutationId = new Map();

  writeRecord(clinicId, type, id, record) {
    this.#sequence += 1;
    this.#rowsById.delete(id);
    this.#rowsById.set(id, {clinicId, sequence: this.#sequence, type, id, record});
  }

  getRecord(clinicId, type, id) {
    const row = this.#rowsById.get(id);
    if (row?.clinicId !== clinicId || row.type !== type || !row.record) {
      throw new ApiError('not_found');
    }
    return row.record;
  }

  readPage(clinicId, cursor) {
    const prefix = `${clinicId}.${this.#epoch}.`;
    const isCurrent = cursor.startsWith(prefix);
    const sinceSequence = isCurrent ? Number(cursor.slice(prefix.length)) : 0;
    const rows = [...this.#rowsById.values()].filter(
      (row) => row.clinicId === clinicId && row.sequence > sinceSequence,
    );
    const pageRows = rows.slice(0, this.pageSize);
    return {
      changes: pageRows.map(({type, id, record}) => ({type, id, record})),
      cursor: prefix + (pageRows.at(-1)?.sequence ?? sinceSequence),
      hasMore: rows.length > pageRows.length,
      remainingCount: rows.length - pageRows.length,
      isReset: cursor !== '' && !isCurrent,
    };
  }

  /** Applies mutations in order up to the first rejection. Returns [status, body]. */
  applyMutations(clinicId, mutations) {
    const appliedIds = [];
    for (const mutation of mutations) {
      const error = this.#applyOnce(clinicId, mutation);
      if (error) {
        return [
          error.status,
          {appliedIds, rejection: {mutationId: mutation.id, code: error.code, message: error.message}},
        ];
      }
      appliedIds.push(mutation.id);
    }
    return [200, {appliedIds, rejection: null}];
  }

  /** Returns a function that restores the current state under a new epoch, as a restore from a backup does. */
  createBackup() {
    const rowsById = new Map(this.#rowsById);
    const rejectionsByMutationId = new Map(this.#rejectionsByMutationId);
    return () => {
      this.#rowsById = rowsById;
      this.#rejectionsByMutationId = rejectionsByMutationId;
      this.#epoch = randomUUID();
    };
  }

  #applyOnce(clinicId, mutation) {
    if (!this.#rejectionsByMutationId.has(mutation.id)) {
      try {
        this.#apply(clinicId, mutation);
        this.#rejectionsByMutationId.set(mutation.id, null);
      } catch (error) {
        this.#rejectionsByMutationId.set(mutation.id, error);
      }
    }
    return this.#rejectionsByMutationId.get(mutation.id);
  }

  #apply(clinicId, {id: mutationId, type: mutationType, recordId: id, payload, version, baseMutationId}) {
    const [, verb, noun] = MUTATION_TYPE_PATTERN.exec(mutationType) ?? [];
    if (!verb) {
      throw new ApiError('invalid_request');
    }
    const type = lowerFirst(noun);
    if (payload.patientId) {
      this.getRecord(clinicId, 'patient', payload.patientId);
    }
    const isCreation = version === undefined && !this.#rowsById.has(id);
    const current = isCreation ? {version: 0} : this.getRecord(clinicId, type, id);
    if (!isCreation && (current.version !== version || current.lastMutationId !== baseMutationId)) {
      throw new ApiError('version_conflict');
    }
    const uploadFields = isCreation && payload.sha256 ? {uploadState: 'pending'} : {};
    const record = {
      ...current,
      ...payload,
      ...uploadFields,
      id,
      version: current.version + 1,
      lastMutationId: mutationId,
    };
    this.writeRecord(clinicId, type, id, verb === 'delete' ? null : record);
  }
}
