import {
  createSession,
  deleteMe,
  deleteSession,
  findDeletedAccounts,
  getMe,
  updateMe,
} from '@castles/core/api/accounts';
import fastifyFormbody from '@fastify/formbody';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { users } from '../../db/schema/accounts';
import { accessTokenOf, userOf } from '../../http/guard';
import { clientOf, rateLimiter } from '../../http/rateLimits';
import { serve } from '../../http/serve';
import { refuseOffensiveText } from '../moderation/offensiveText';
import { deleteAccount, deletedAccounts } from './deletion';
import { deletionPageRoutes } from './deletionPage';
import { emailLinkRoutes, linkMailer } from './emailLink';
import { handoffRoutes } from './handoff';
import { keepAccountsTidy } from './housekeeping';
import type { AccountsContext } from './parts';
import { signOut } from './sessions';
import { signIn } from './signIn';
import { userView } from './userView';

async function signInRoutes(api: FastifyInstance, context: AccountsContext): Promise<void> {
  const countSignIn = rateLimiter(context, 'signInPerClient', context.accounts.limits.signInPerClient);
  api.addHook('onRequest', (request) => countSignIn(clientOf(request)));
  await api.register(fastifyFormbody);

  const mailLink = linkMailer(context);
  emailLinkRoutes(api, context, mailLink);
  handoffRoutes(api, context);
  deletionPageRoutes(api, context, mailLink);

  serve(api, createSession, ({ body }) => signIn(context, body));
}

export async function accountsRoutes(api: FastifyInstance, context: AccountsContext): Promise<void> {
  const { db, now } = context;
  keepAccountsTidy(api, context);
  await api.register((limited) => signInRoutes(limited, context));

  serve(api, deleteSession, (request) => signOut(db, userOf(request).id, accessTokenOf(request)));

  serve(api, getMe, (request) => ({ user: userView(userOf(request), now()) }));

  serve(api, updateMe, async (request) => {
    const user = userOf(request);
    refuseOffensiveText(request.body.displayName);
    await db.update(users).set(request.body).where(eq(users.id, user.id));
    return { user: userView({ ...user, ...request.body }, now()) };
  });

  serve(api, deleteMe, (request) => deleteAccount(context, userOf(request).id, request.log));

  serve(api, findDeletedAccounts, async ({ body }) => ({
    deleted: await deletedAccounts(db, body.ids),
    checkedAt: now().toISOString(),
  }));
}
