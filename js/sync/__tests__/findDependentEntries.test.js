import {createTestDelivery, createTestId, createTestOrder} from '../../../dev/testing/fixtures';
import {findDependentEntries} from '../findDependentEntries';
import {MutationBatch} from '../MutationBatch';

/** Returns the mutation types that depend on the first mutation of the batch. */
function findDependentTypes(buildBatch) {
  const batch = new MutationBatch({author: {}, now: '2027-01-11T15:00:00.000Z', createId: createTestId});
  buildBatch(batch);
  const [rejectedEntry, ...laterEntries] = batch.entries;
  return findDependentEntries(rejectedEntry, laterEntries).map(({mutation}) => mutation.type);
}

const order = createTestOrder();

test('includes later entries for the same record', () => {
  const actual = findDependentTypes((batch) => {
    batch.command('advanceOrder', order);
    batch.command('holdOrder', order);
    batch.command('cancelOrder', createTestOrder());
  });

  expect(actual).toEqual(['holdOrder']);
});

test('excludes an entry that only names an updated record', () => {
  const actual = findDependentTypes((batch) => {
    batch.save('order', {base: order, payload: {}});
    batch.append('comment', {payload: {orderId: order.id, body: 'Kept'}});
    batch.recordAccess('print', 'order', order.id);
  });

  expect(actual).toEqual([]);
});

test('follows created ids transitively, also inside arrays', () => {
  const actual = findDependentTypes((batch) => {
    const scan = batch.save('scan', {base: null, payload: {}});
    const newOrder = batch.save('order', {base: null, payload: {scanIds: [scan.id]}});
    batch.append('comment', {payload: {orderId: newOrder.id, body: 'Dropped'}});
  });

  expect(actual).toEqual(['saveOrder', 'addComment']);
});

test('includes a save of the delivery that a rejected command creates', () => {
  const delivery = createTestDelivery();

  const actual = findDependentTypes((batch) => {
    batch.command('scheduleDelivery', order, {changes: [{type: 'delivery', id: delivery.id, create: delivery}]});
    batch.save('delivery', {base: delivery, payload: {}});
  });

  expect(actual).toEqual(['saveDelivery']);
});
