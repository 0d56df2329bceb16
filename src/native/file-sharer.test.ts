import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import FileShare from 'react-native-share';
import { fileSharer } from './file-sharer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  name: 'José #1.csv',
  mimeType: 'text/csv',
  content: '\uFEFFdate\r\n',
} as const;

beforeEach(async () => {
  jest.clearAllMocks();
  await fileSharer.shareFiles([FILE]);
});

test('the content is written unchanged, as UTF-8', () => {
  expect(writeFile).toHaveBeenCalledWith(
    '/cache/exports/José #1.csv',
    FILE.content,
    'utf8',
  );
});

test('the share sheet gets an encoded file URL, and may be cancelled', () => {
  expect(FileShare.open).toHaveBeenCalledWith({
    urls: ['file:///cache/exports/Jos%C3%A9%20%231.csv'],
    failOnCancel: false,
  });
});

test('the previous export is deleted', () => {
  expect(unlink).toHaveBeenCalledWith('/cache/exports');
});
