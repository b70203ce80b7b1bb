/** Everything that the devices of one simulation wrote, and everything that the server answered. */
export class History {
  /** @type {Map<string, {device: object, recordType: string, mutation: object, isCommitted: boolean}>} */
  entriesByMutationId = new Map();
  appliedIds = new Set();
  rejectionCodesById = new Map();
  /** Faults that a response reveals at once. */
  violations = [];
  eventCounts = {};
  #tokenCount = 0;

  /** Returns text that no other edit contains. Each save appends one to the text that its author saw. */
  createToken() {
    this.#tokenCount += 1;
    return `[${this.#tokenCount}]`;
  }

  countEvent(name) {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  recordMutation(device, recordType, mutation) {
    const entry = {device, recordType, mutation, isCommitted: false};
    this.entriesByMutationId.set(mutation.id, entry);
    return entry;
  }

  /** response.data is the body's text, because axios parses it after the adapter. */
  recordResponse(device, response) {
    if (!response) {
      return;
    }
    const {appliedIds = [], rejection} = JSON.parse(response.data);
    appliedIds.forEach((id) => this.appliedIds.add(id));
    if (rejection) {
      this.rejectionCodesById.set(rejection.mutationId, rejection.code);
    }
    if (response.status >= 500 || rejection?.code === 'invalid_request') {
      this.violations.push(`${device.name} received ${response.status}: ${response.data}`);
    }
    const foreignMarker = response.data.match(/PRIVATE-\w+/g)?.find((marker) => marker !== getPrivateMarker(device));
    if (foreignMarker) {
      this.violations.push(`${device.name} received ${foreignMarker}`);
    }
  }
}

/** Returns the text that a device puts in each field which must not leave its clinic. */
export function getPrivateMarker(device) {
  return `PRIVATE-${device.clinic.name}`;
}
