import type { ServerContext } from '../../context';

export async function addEventsSamples(_context: ServerContext): Promise<void> {}
