export async function captureStatistics(): Promise<void> {}
