export async function captureChat(): Promise<void> {}
