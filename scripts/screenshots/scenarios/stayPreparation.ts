export async function captureStayPreparation(): Promise<void> {}
