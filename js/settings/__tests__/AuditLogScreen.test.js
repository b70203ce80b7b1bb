import {fireEvent, screen} from '@testing-library/react-native';
import {createTestEvaluation, createTestOrder, createTestPatient, createTestScan} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {i18n} from '../../locales/i18n';
import {listCategoryActions} from '../audit/auditActions';
import {AuditLogScreen} from '../audit/AuditLogScreen';

const patient = createTestPatient({firstName: 'María', lastName: 'Álvarez'});
const evaluation = createTestEvaluation({patientId: patient.id});
const scan = createTestScan({evaluationId: evaluation.id});
const order = createTestOrder({patientId: patient.id, number: 'NG-2027-00042', scanIds: [scan.id]});

async function renderAuditLog(eventFields, params) {
  const event = {id: '1', at: '2027-01-11T14:00:00.000Z', actorName: 'Sam Porter', ...eventFields};
  const listEvents = jest.fn(() => [200, {events: [event], nextCursor: null}]);
  await renderScreen(AuditLogScreen, {
    role: 'admin',
    params,
    records: [patient, evaluation, scan, order],
    api: {'GET /audit-events': listEvents},
  });
  await screen.findByText(/Sam Porter/);
  return () => listEvents.mock.lastCall[1].params;
}

test.each([
  ['order', order.id, 'Order · NG-2027-00042'],
  ['scan', scan.id, 'Scan · María Álvarez'],
  ['patient', 'purged-id', 'Patient (no longer available)'],
])('names a record of type %s in words', async (recordType, recordId, expectedLabel) => {
  await renderAuditLog({action: 'download', recordType, recordId});

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test('requests an order’s events together with those of its scans', async () => {
  const getRequestParams = await renderAuditLog({action: 'print'}, {recordId: order.id});

  expect(getRequestParams().recordId).toBe(`${order.id},${scan.id}`);
});

test('requests only the actions of the selected category', async () => {
  const getRequestParams = await renderAuditLog({action: 'print'});

  fireEvent.press(screen.getByRole('radio', {name: 'Downloads and prints'}));
  await screen.findByText(/Sam Porter/);

  expect(getRequestParams().action).toBe('download,print,export,read');
});

test('has text for every action', () => {
  const actions = [...listCategoryActions('all'), ...listCategoryActions('syncs')];

  expect(actions.filter((action) => !i18n.exists(`settings:audit.actions.${action}`))).toEqual([]);
});
