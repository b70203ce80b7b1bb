import {EventEmitter} from 'events';
import {EventStreamPushGateway} from '../EventStreamPushGateway';

const message = {orderNumber: 'NO-2027-00042', status: 'in_fabrication'};

function createTestGateway() {
  const emitter = new EventEmitter();
  const gateway = new EventStreamPushGateway({
    subscribe(eventName, listener) {
      emitter.on(eventName, listener);
      return () => emitter.off(eventName, listener);
    },
  });
  const handler = jest.fn();
  gateway.onMessage(handler);
  return {gateway, handler, emitPush: (data) => emitter.emit('push', {data})};
}

test('passes on only the order number and the status', () => {
  const {gateway, handler, emitPush} = createTestGateway();
  gateway.register('member-id');

  emitPush({...message, patientName: 'María Álvarez'});

  expect(handler.mock.calls).toEqual([[message]]);
});

test('delivers a message once after registering twice', () => {
  const {gateway, handler, emitPush} = createTestGateway();
  gateway.register('member-id');
  gateway.register('member-id');

  emitPush(message);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('delivers nothing after unregister', () => {
  const {gateway, handler, emitPush} = createTestGateway();
  gateway.register('member-id');
  gateway.unregister();

  emitPush(message);

  expect(handler).not.toHaveBeenCalled();
});
