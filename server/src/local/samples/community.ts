import type { ServerContext } from '../../context';

export async function addCommunitySamples(_context: ServerContext): Promise<void> {}
