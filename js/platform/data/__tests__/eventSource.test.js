import {eventSource} from '../eventSource';

/** The part of XMLHttpRequest that react-native-sse uses. */
class FakeXmlHttpRequest {
  static LOADING = 3;
  static DONE = 4;
  static instances = [];

  open() {
    FakeXmlHttpRequest.instances.push(this);
  }
  setRequestHeader() {}
  send() {}
  abort() {}

  receive(readyState, status, responseText) {
    Object.assign(this, {readyState, status, responseText});
    this.onreadystatechange();
  }
}

function connect() {
  const listeners = {onEvent: jest.fn(), onClose: jest.fn()};
  const close = eventSource.connect({url: 'http://127.0.0.1/events', headers: {}, eventNames: ['push'], ...listeners});
  jest.runAllTimers();
  return {...listeners, close, request: FakeXmlHttpRequest.instances[0]};
}

beforeEach(() => {
  jest.useFakeTimers();
  global.XMLHttpRequest = FakeXmlHttpRequest;
  FakeXmlHttpRequest.instances = [];
});

test('delivers a named event with its id', () => {
  const {request, onEvent} = connect();

  request.receive(FakeXmlHttpRequest.LOADING, 200, 'id: 7\nevent: push\ndata: {}\n\n');

  expect(onEvent).toHaveBeenCalledWith({name: 'push', data: '{}', lastEventId: '7'});
});

test('reports the end of the stream and does not reconnect', () => {
  const {request, onClose} = connect();

  request.receive(FakeXmlHttpRequest.DONE, 200, '');
  jest.runAllTimers();

  expect(onClose.mock.calls).toEqual([[null]]);
  expect(FakeXmlHttpRequest.instances).toHaveLength(1);
});

test('reports a 401 once and does not retry it', () => {
  const {request, onClose} = connect();

  request.receive(FakeXmlHttpRequest.DONE, 401, '{}');
  jest.runAllTimers();

  expect(onClose.mock.calls).toEqual([[401]]);
  expect(FakeXmlHttpRequest.instances).toHaveLength(1);
});

test('does not call onClose when the caller closes the stream', () => {
  const {close, onClose} = connect();

  close();

  expect(onClose).not.toHaveBeenCalled();
});
