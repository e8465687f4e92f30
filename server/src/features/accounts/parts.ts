import type { BrowserProvider } from '@castles/core/models/user';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import type { RateLimits } from '../../http/rateLimits';
import type { SendMail } from '../../mail';
import type { IdentityProvider } from './identityProviders';

export interface AccountsParts {
  /** The origin at which browsers reach this server. */
  publicUrl(request: FastifyRequest): string;
  sendMail: SendMail;
  curatorEmail: string;
  providers: Record<BrowserProvider, IdentityProvider>;
  limits: RateLimits;
}

export type AccountsContext = ServerContext & { accounts: AccountsParts };
