import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareFile } from '@/device/files/shareFile';

import { files } from '../support/fakeFileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a CSV is shared as a UTF-8 file with its BOM', async () => {
  await shareFile({ baseName: 'ranking', extension: 'csv', text: '\uFEFFé' });
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([mimeType, Buffer.from(files.get(uri)[0].bytes).toString('hex')]).toEqual([
    'text/csv',
    'efbbbfc3a9',
  ]);
});

test('plain text is shared as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareFile({ baseName: 'result', extension: 'txt', text: '13.0 km/h' });
  expect(share).toHaveBeenCalledWith({ message: '13.0 km/h' });
});
