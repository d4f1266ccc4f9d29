import { File } from 'expo-file-system';

import { folder } from './files';

const SAVE_TO_FILES = 'com.apple.DocumentManagerUICore.SaveToFiles';

/** iOS's share sheet, behind React Native's own `Share`. */
export const shareSheet = {
  /** Null while no sheet is up. */
  shown: null,

  showShareActionSheetWithOptions(options, onFailure, onSuccess) {
    shareSheet.shown = { ...options, onFailure, onSuccess };
  },

  close() {
    const { shown } = this;
    this.shown = null;
    return shown;
  },

  /** The file is read only now, however long the sheet has been up. */
  async saveToFiles() {
    const file = new File(this.shown.url);
    await file.copy(new File(folder, file.name));
    this.close().onSuccess(true, SAVE_TO_FILES);
  },

  dismiss() {
    this.close().onSuccess(false, null);
  },

  fail() {
    this.close().onFailure(new Error('The activity failed'));
  },
};
