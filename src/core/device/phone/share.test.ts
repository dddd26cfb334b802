import NativeShare from 'react-native-share';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares a file as base64 of its UTF-8 bytes', async () => {
  await share.shareFile({ fileName: 'statement.csv', mimeType: 'text/csv', content: 'Ж,5%\n' });

  expect(jest.mocked(NativeShare.open).mock.lastCall?.[0]).toMatchObject({
    urls: ['data:text/csv;base64,0JYsNSUK'],
    filenames: ['statement.csv'],
  });
});
