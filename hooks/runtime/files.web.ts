import { getDocumentAsync } from 'expo-document-picker';

import type { OpenFile, SaveFile } from './files.types';

/** A browser may first ask whether to allow the download. */
const DOWNLOAD_PATIENCE_MS = 60_000;

/** A browser makes no copies. */
export function removeSharedCopies(): void {}

export const saveFile: SaveFile = async (name, bytes) => {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/json' }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_PATIENCE_MS);
  return 'handed-over';
};

export const openFile: OpenFile = async (checkSize) => {
  const { assets } = await getDocumentAsync({ base64: false });
  const picked = assets?.[0];
  if (!picked?.file) return null;
  URL.revokeObjectURL(picked.uri);
  checkSize(picked.file.size);
  return new Uint8Array(await picked.file.arrayBuffer());
};
