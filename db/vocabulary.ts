import type { Database } from './connection/database';

// Search now keeps its own word list. This goes with its last import, in hooks/runtime/services.ts.
export type VocabularyCache = { forget(): void };
export const cacheVocabulary = (_: Database): VocabularyCache => ({ forget() {} });
