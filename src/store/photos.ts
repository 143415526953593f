export async function sweepPhotos(): Promise<void> {}
