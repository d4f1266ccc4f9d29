import { atom, getDefaultStore, useAtomValue } from 'jotai';

const MOST_UNDOS = 3;

export type SnackbarAction = { label: string; onPress: () => void };

type Content = { message: string; action?: SnackbarAction } & (
  { kind: 'notice'; key: string } | { kind: 'undo'; subject: string }
);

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

/** A notice replaces the one with its key, and an Undo too many replaces the oldest Undo. */
function findReplaced(shown: ShownSnackbar[], added: Content): ShownSnackbar | undefined {
  if (added.kind === 'undo') return shown.filter((one) => one.kind === 'undo').at(-MOST_UNDOS);
  return shown.find((one) => one.kind === 'notice' && one.key === added.key);
}

export function addSnackbar(content: Content): void {
  const shown = store.get(snackbarsAtom);
  const replaced = findReplaced(shown, content);
  const kept = shown.filter((one) => one !== replaced);
  store.set(snackbarsAtom, [...kept, { ...content, id: ++lastId }]);
}
