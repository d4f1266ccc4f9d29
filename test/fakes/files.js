// The system's pickers. The files themselves are kept by expo-file-system's own in-memory mock.
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

/** A folder of the person's own, outside the app. */
export const folder = new Directory(Paths.document, 'chosen');

/** What the person will choose. With null, they cancel. */
export const choice = { folder, file: null };

export const filesIn = (directory) => directory.list().map(({ name }) => name);

async function pickDirectoryAsync() {
  // Android starts no activity for an app in the background, and does not say so.
  if (AppState.currentState !== 'active') return new Promise(() => undefined);
  return choice.folder ?? Promise.reject({ code: 'ERR_PICKER_CANCELLED' });
}

/** Stands in for expo-document-picker, which on iOS always hands the app a copy. */
export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  if (!choice.file) return { canceled: true, assets: null };
  const { bytes, size = bytes.length } = choice.file;
  const file = new File(Platform.OS === 'ios' ? Paths.cache : folder, 'picked.json');
  file.writeSync(bytes);
  if (copyToCacheDirectory) await file.copy(new File(Paths.cache, 'copy.json'));
  return { canceled: false, assets: [{ uri: file.uri, size }] };
}

export function resetFiles() {
  if (folder.exists) folder.delete();
  folder.create();
  Object.assign(choice, { folder, file: null });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementation(pickDirectoryAsync);
}
