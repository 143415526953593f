export async function loadLiveRun(_allKeys: readonly string[]): Promise<void> {}
