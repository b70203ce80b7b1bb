import Share from 'react-native-share';
import {createSharer} from '../sharer';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('shares a copy that has the given name', async () => {
  const sharer = createSharer({copyToTemporaryFile: async (sourcePath, name) => `/temporary/${name}`});

  await sharer.shareFile({path: '/files/4f1c.obj', name: 'NO-2027-00042 left.obj', mime: 'model/obj'});

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///temporary/NO-2027-00042%20left.obj',
    type: 'model/obj',
    failOnCancel: false,
  });
});
