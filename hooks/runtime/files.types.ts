/** A browser does not tell what became of a file that it was handed. */
type SaveOutcome = 'saved' | 'handed-over' | 'cancelled';

/** Puts a JSON file where the person chooses. */
export type SaveFile = (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<SaveOutcome>;

/** Reads the file that the person chooses, unless they cancel or `checkSize` throws. */
export type OpenFile = (checkSize: (bytes: number) => void) => Promise<Uint8Array | null>;
