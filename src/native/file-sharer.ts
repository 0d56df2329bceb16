import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Share } from 'react-native';
import FileShare from 'react-native-share';
import type { FileSharer } from '../services/device/device';

// react-native-share's Android file provider exposes the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const fileSharer: FileSharer = {
  async shareFiles(files) {
    // Not afterwards: on Android the receiving app reads the files after `open` resolves.
    await resetExportDirectory();
    await Promise.all(
      files.map(({ name, content }) =>
        writeFile(`${EXPORT_DIRECTORY}/${name}`, content, 'utf8'),
      ),
    );
    await FileShare.open({
      urls: files.map(
        ({ name }) => `file://${EXPORT_DIRECTORY}/${encodeURIComponent(name)}`,
      ),
      failOnCancel: false,
    });
  },
  async shareText(message) {
    await Share.share({ message });
  },
};

async function resetExportDirectory(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
  await mkdir(EXPORT_DIRECTORY);
}
