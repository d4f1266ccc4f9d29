import { atom, getDefaultStore, useAtomValue } from 'jotai';

const MOST_UNDOS = 3;

export type SnackbarAction = { label: string; onPress: () => void };

type Content = {
  kind: 'plain' | 'saved' | 'undo';
  /** What it is about, such as a project's id. A subject has one snackbar: its latest. */
  subject: string;
  message: string;
  action?: SnackbarAction;
};

export type ShownSnackbar = Content & { id: number };

const store = getDefaultStore();
const snackbarsAtom = atom<ShownSnackbar[]>([]);
// An action must not outlive the app that it would act on.
snackbarsAtom.onMount = (set) => () => set([]);
let lastId = 0;

/** What is on screen, oldest first. */
export const useSnackbars = () => useAtomValue(snackbarsAtom, { store });

export function removeSnackbars(isGone: (snackbar: ShownSnackbar) => boolean): void {
  store.set(snackbarsAtom, (shown) => shown.filter((one) => !isGone(one)));
}

export function addSnackbar(content: Content): void {
  const others = store.get(snackbarsAtom).filter(({ subject }) => subject !== content.subject);
  const all = [...others, { ...content, id: ++lastId }];
  const undoTooMany = all.filter(({ kind }) => kind === 'undo').at(-MOST_UNDOS - 1);
  store.set(
    snackbarsAtom,
    all.filter((one) => one !== undoTooMany),
  );
}
