export async function captureReviews(): Promise<void> {}
