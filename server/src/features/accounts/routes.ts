import { createSession, getMe } from '@castles/core/api/accounts';
import type { Provider } from '@castles/core/models/user';
import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { identities, users } from '../../db/schema/accounts';
import { Refusal } from '../../http/errors';
import { userOf } from '../../http/guard';
import { serve } from '../../http/serve';
import { openSession } from './sessions';
import { userView } from './userView';

export interface AccountsParts {
  identify(provider: Provider, token: string): { subject: string; email?: string | null } | undefined;
}

export function accountsRoutes(
  api: FastifyInstance,
  { db, now, accounts }: ServerContext & { accounts: AccountsParts },
): void {
  serve(api, createSession, async ({ body: { provider, token } }) => {
    const identity = accounts.identify(provider, token);
    if (!identity) throw new Refusal(401, 'bad_proof', 'The sign-in token is not valid');
    const { subject, email } = identity;
    const [known] = await db
      .select()
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
    const values = { displayName: 'Visitor', email, provider, createdAt: now() };
    const user = known?.users ?? (await db.insert(users).values(values).returning())[0]!;
    await db.insert(identities).values({ provider, subject, userId: user.id }).onConflictDoNothing();
    return { accessToken: await openSession(db, user.id, now()), user: userView(user, now()) };
  });

  serve(api, getMe, (request) => ({ user: userView(userOf(request), now()) }));
}
