import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import { reportError } from '@/libs/errors';

import type { OpenFile, SaveFile } from './files.types';
import { onceInForeground } from './foreground';

/** The sheet would report it as a success, though it keeps the file nowhere. */
const COPY = 'com.apple.UIKit.activity.CopyToPasteboard';

const outbox = () => new Directory(Paths.cache, 'outbox');

/** Never throws, so that tidying up cannot hide how the work itself went. */
function remove(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    reportError(error);
  }
}

/** Also for a launch, in case the app was ended with the share sheet open. */
export const removeSharedCopies = () => remove(outbox());

const share: SaveFile = async (name, bytes) => {
  try {
    const file = new File(outbox(), name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(bytes);
    // Not expo-sharing, which resolves when a chosen app is cancelled and the sheet stays up.
    const { action } = await Share.share({ url: file.uri }, { excludedActivityTypes: [COPY] });
    return action === Share.sharedAction ? 'saved' : 'cancelled';
  } finally {
    removeSharedCopies();
  }
};

function nullIfCancelled(error: { code?: string }): null {
  if (error.code === 'ERR_PICKER_CANCELLED') return null;
  throw error;
}

// Android's share sheet can close before the other app has read the file, so a copy would have to stay.
const saveToFolder: SaveFile = async (name, bytes) => {
  const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
  if (!folder) return 'cancelled';
  const file = folder.createFile(name, 'application/json');
  try {
    await file.write(bytes);
    return 'saved';
  } catch (error) {
    remove(file);
    throw error;
  }
};

export const saveFile: SaveFile = async (name, bytes) => {
  // An app in the background can open neither a picker nor a sheet.
  await new Promise<void>(onceInForeground);
  return Platform.OS === 'android' ? saveToFolder(name, bytes) : share(name, bytes);
};

export const openFile: OpenFile = async (checkSize) => {
  // Any type, since mail and chat apps often pass JSON on as something else.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const picked = assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  try {
    checkSize(picked.size ?? file.size);
    return await file.bytes();
  } finally {
    // iOS hands over a copy of its own making. On Android this is the person's own file.
    if (Platform.OS === 'ios') remove(file);
  }
};
