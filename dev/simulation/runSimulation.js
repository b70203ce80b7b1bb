import {setImmediate as yieldToIo} from 'timers/promises';
import {readUnsentCount} from '../../js/sync/unsentCount';
import {ApiLab} from '../demo/api/ApiLab';
import {ApiPractice} from '../demo/api/ApiPractice';
import {waitUntil} from '../testing/waitUntil';
import {findViolations} from './findViolations';
import {History} from './History';
import {sendOrderCommand} from './orderCommands';
import {PRACTICE_RECORD_OPERATIONS, addComment, printOrder} from './recordOperations';
import {SeededRandom} from './SeededRandom';
import {SimulatedDevice} from './SimulatedDevice';

const SHARED_OPERATIONS = [
  [25, sendOrderCommand],
  [4, addComment],
  [1, printOrder],
];
const USER_OPERATIONS = {practice: [...SHARED_OPERATIONS, ...PRACTICE_RECORD_OPERATIONS], lab: SHARED_OPERATIONS};

async function runUserOperation(device) {
  await device.random.pickWeighted(USER_OPERATIONS[device.clinic.kind])(device);
  await yieldToIo();
}

function syncDevice(device) {
  return device.sync();
}

function goOffline(device) {
  device.history.countEvent('offlinePeriod');
  device.setOnline(false);
}

function killProcess(device) {
  device.history.countEvent('kill');
  // The sync gives a device that has nothing to edit a transaction to be killed in.
  return device.killDuring(() => runUserOperation(device).then(() => syncDevice(device)));
}

const STEPS = [
  [82, runUserOperation],
  [12, syncDevice],
  [5, goOffline],
  [1, killProcess],
];

async function createClinics(apiBaseUrl) {
  const lab = await ApiLab.create(apiBaseUrl, {name: 'Lab'});
  const practices = [];
  for (const name of ['North', 'South']) {
    const practice = await ApiPractice.create(apiBaseUrl, {name});
    await practice.linkLab(lab);
    practices.push(practice);
  }
  return {practices, lab};
}

/** Removes the faults, presses Retry on failed uploads, and syncs until no device has anything left to send. */
async function settleDevices(devices) {
  for (const device of devices) {
    device.hasFaults = false;
    const {database, uploadQueue} = device.runtime;
    await waitUntil(
      async () => {
        await device.sync();
        for (const {recordId} of await device.query(
          "SELECT record_id FROM local_files WHERE upload_state = 'failed'",
        )) {
          await uploadQueue.retryUpload(recordId);
        }
        await uploadQueue.start();
        return (await readUnsentCount(database)) === 0;
      },
      {timeoutMs: 60_000},
    );
  }
  await Promise.all(devices.map(syncDevice));
}

/**
 * Runs five devices in two new practices and a lab against the server. The seed fixes each device's sequence of
 * choices and faults; their interleaving follows real network timing, so a failure may need several runs to recur.
 * @returns {Promise<{violations: string[], history: History}>}
 */
export async function runSimulation({apiBaseUrl, seed, operationCount}) {
  const {practices, lab} = await createClinics(apiBaseUrl);
  const history = new History();
  const seeds = new SeededRandom(seed);
  const createRandom = () => new SeededRandom(seeds.nextInteger(2 ** 32));
  const members = [
    ...practices.flatMap((practice) => [
      [practice, 'admin'],
      [practice, 'clinician'],
    ]),
    [lab, 'technician'],
  ];
  const devices = [];

  try {
    for (const [owner, role] of members) {
      const {clinic} = owner;
      const name = `${clinic.name} ${role}`;
      const device = new SimulatedDevice({
        apiBaseUrl,
        name,
        clinic,
        history,
        random: createRandom(),
        networkRandom: createRandom(),
      });
      await device.launch();
      devices.push(device);
      await device.signIn(owner[role]);
      await device.sync();
      device.hasFaults = true;
    }
    await Promise.all(
      devices.map(async (device) => {
        for (let index = 0; index < operationCount / devices.length; index += 1) {
          await device.random.pickWeighted(STEPS)(device);
        }
      }),
    );
    await settleDevices(devices);
    return {violations: await findViolations({practices, lab, devices, history}), history};
  } finally {
    await Promise.all(devices.map((device) => device.stop()));
  }
}
