export async function captureShare(): Promise<void> {}
