/** Without this, a browser that runs short of space may evict the database. */
export function requestPersistence(): void {
  void navigator.storage.persist();
}
