export async function startBilling(): Promise<void> {}
