import { createSession, deleteMe, deleteSession, getMe, updateMe } from '@castles/core/api/accounts';
import fastifyFormbody from '@fastify/formbody';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { users } from '../../db/schema/accounts';
import { Refusal } from '../../http/errors';
import { accessTokenOf, userOf } from '../../http/guard';
import { clientOf, rateLimiter } from '../../http/rateLimits';
import { serve } from '../../http/serve';
import { accountOf } from './accountOf';
import { deleteAccount } from './deletion';
import { deletionPageRoutes } from './deletionPage';
import { emailLinkRoutes, linkMailer } from './emailLink';
import { handoffRoutes } from './handoff';
import { keepAccountsTidy } from './housekeeping';
import type { AccountsContext } from './parts';
import { takeProof } from './proofs';
import { closeSession, openSession } from './sessions';
import { userView } from './userView';

async function signInRoutes(api: FastifyInstance, context: AccountsContext): Promise<void> {
  const { db, now, accounts } = context;
  const countSignIn = rateLimiter(context, 'signInPerClient', accounts.limits.signInPerClient);
  api.addHook('onRequest', (request) => countSignIn(clientOf(request)));
  await api.register(fastifyFormbody);

  const mailLink = linkMailer(context);
  emailLinkRoutes(api, context, mailLink);
  handoffRoutes(api, context);
  deletionPageRoutes(api, context, mailLink);

  serve(api, createSession, ({ body }) =>
    // One transaction, so that a failure leaves the link usable.
    db.transaction(async (tx) => {
      const proof = await takeProof({ db: tx, now }, body.token, body.verifier);
      if (proof?.provider !== body.provider) {
        throw new Refusal(401, 'bad_proof', 'The token has expired, was used, or is for another device');
      }
      const user = await accountOf({ db: tx, now }, proof, body);
      const accessToken = await openSession(tx, user.id, now());
      return { accessToken, user: userView(user, now()), recoveryKey: user.recoveryKey };
    }),
  );
}

export async function accountsRoutes(api: FastifyInstance, context: AccountsContext): Promise<void> {
  const { db, now } = context;
  keepAccountsTidy(api, context);
  await api.register((signIn) => signInRoutes(signIn, context));

  serve(api, deleteSession, (request) => closeSession(db, accessTokenOf(request)));

  serve(api, getMe, (request) => ({ user: userView(userOf(request), now()) }));

  serve(api, updateMe, async (request) => {
    const user = userOf(request);
    await db.update(users).set(request.body).where(eq(users.id, user.id));
    return { user: userView({ ...user, ...request.body }, now()) };
  });

  serve(api, deleteMe, (request) => deleteAccount(context, userOf(request).id, request.log));
}
