import {createTestOrderRecords} from '../../../dev/testing/orderFixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressElement} from '../../../dev/testing/userActions';
import {OrderStartScreen} from '../OrderStartScreen';

test.each([
  [null, 'OrderEditor'],
  ['2027-01-10T10:00:00.000Z', 'Evaluation'],
])('an evaluation whose only device has archivedAt %p opens %s', async (archivedAt, expectedRouteName) => {
  const {records, patient} = createTestOrderRecords({catalogItem: {archivedAt}});
  const view = await renderScreen(OrderStartScreen, {records, params: {patientId: patient.id}});

  await pressElement(view, 'button', /Jan 8/);

  expect(view.getLastNavigation().name).toBe(expectedRouteName);
});
