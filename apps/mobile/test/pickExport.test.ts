import { readExport } from '@docvault/core/importing';
import { GiB } from '@docvault/protocol';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { pickExport } from '~/services/pickExport';

const mockDeleted: string[] = [];

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    bytes: async () => Uint8Array.from(Buffer.from('name;password\nCafé;déjà vu', 'latin1')),
    delete: () => mockDeleted.push(uri),
  })),
}));

function pick(size: number) {
  const assets = [{ name: 'logins.csv', uri: `picked/${size}`, size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return pickExport();
}

test('iOS’s copy of a picked export is deleted, read or refused, and Android’s original never', async () => {
  const { bytes } = (await pick(26))!;
  expect(readExport(bytes).logins).toMatchObject([{ name: 'Café', password: 'déjà vu' }]);
  await expect(pick(GiB)).rejects.toThrow('importTooLarge');
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
  expect(mockDeleted).toEqual(Platform.OS === 'ios' ? ['picked/26', `picked/${GiB}`] : []);
});
