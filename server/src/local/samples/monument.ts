import type { ServerContext } from '../../context';

export async function addMonumentSamples(_context: ServerContext): Promise<void> {}
