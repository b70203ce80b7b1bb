import countBy from 'lodash/countBy';
import mergeWith from 'lodash/mergeWith';
import {GO_SERVER_START_TIMEOUT_MS, startGoServer} from '../../testing/startGoServer';
import {runSimulation} from '../runSimulation';

// `npm run test:soak` raises the count. Each round has new clinics and the next seed.
const OPERATIONS_PER_ROUND = 2000;
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? OPERATIONS_PER_ROUND);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const ROUND_TIMEOUT_MS = 300_000;

const seeds = Array.from({length: Math.ceil(OPERATION_COUNT / OPERATIONS_PER_ROUND)}, (_, index) => FIRST_SEED + index);
const totals = {applied: {}, rejected: {}, faults: {}};
let server;

function addCounts(total, counts) {
  mergeWith(total, counts, (left = 0, right) => left + right);
}

beforeAll(async () => {
  server = await startGoServer();
}, GO_SERVER_START_TIMEOUT_MS);

afterAll(async () => {
  await server?.stop();
  if (seeds.length > 1) {
    process.stdout.write(`${JSON.stringify(totals)}\n`);
  }
});

test.each(seeds)(
  'five devices converge with no lost, doubled or leaked edit (seed %i)',
  async (seed) => {
    const {violations, history} = await runSimulation({
      apiBaseUrl: server.url,
      seed,
      operationCount: OPERATIONS_PER_ROUND,
    });

    const appliedCounts = countBy([...history.appliedIds], (id) => history.entriesByMutationId.get(id).mutation.type);
    const rejectedCounts = countBy([...history.rejectionCodesById.values()]);
    addCounts(totals.applied, appliedCounts);
    addCounts(totals.rejected, rejectedCounts);
    addCounts(totals.faults, history.eventCounts);
    expect(violations.slice(0, 20)).toEqual([]);
    // Without conflicts and orders that reach the lab, the checks would pass vacuously.
    expect(rejectedCounts.version_conflict).toBeGreaterThan(0);
    expect(appliedCounts.advanceOrder).toBeGreaterThan(0);
  },
  ROUND_TIMEOUT_MS,
);
