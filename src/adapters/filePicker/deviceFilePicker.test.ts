import { getDocumentAsync } from 'expo-document-picker';

import { deviceFilePicker } from './deviceFilePicker';

const mockCachedCopy = { size: 3, bytes: jest.fn(), delete: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File() {
    return mockCachedCopy;
  },
}));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => {
  jest.clearAllMocks();
  mockCachedCopy.bytes.mockResolvedValue(BYTES);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'invoices.csv', uri: 'file:///cache/1.csv', lastModified: 0 }],
  });
});

test('reads a file of the maximum size and deletes its cached copy', async () => {
  expect(await deviceFilePicker.pickFile(3)).toEqual({ name: 'invoices.csv', bytes: BYTES });
  expect(mockCachedCopy.delete).toHaveBeenCalled();
});

test('does not read a larger file', async () => {
  expect(await deviceFilePicker.pickFile(2)).toEqual({ name: 'invoices.csv', bytes: null });
  expect(mockCachedCopy.bytes).not.toHaveBeenCalled();
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickFile(3)).toBeNull();
});
