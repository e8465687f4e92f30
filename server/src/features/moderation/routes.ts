import { blockUser, createReport, getBlocks, unblockUser } from '@castles/core/api/moderation';
import { DAY_MS, MINUTE_MS } from '@castles/core/durations';
import { MAX_BLOCKED_USERS, MAX_REPORTS_PER_DAY } from '@castles/core/models/report';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { workInBackground } from '../../backgroundWork';
import type { ServerContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { blocks, reports } from '../../db/schema/moderation';
import { notFound, Refusal } from '../../http/errors';
import { userOf } from '../../http/guard';
import { serve } from '../../http/serve';
import { mailNewReports } from './mailReports';
import { REPORTABLE } from './visibility';

export function moderationRoutes(api: FastifyInstance, { db, now }: ServerContext): void {
  const mailReports = workInBackground(api, { name: 'mailing reports', everyMs: 5 * MINUTE_MS }, () =>
    mailNewReports(db, api.mailCurator),
  );

  serve(api, createReport, async (request) => {
    const { kind, id, reason } = request.body;
    const reporterId = userOf(request).id;
    const { table, id: idColumn, reportKey } = REPORTABLE[kind];
    const [item] = await db.select({ authorId: table.userId }).from(table).where(eq(idColumn, id));
    if (!item) throw notFound(kind);
    if (item.authorId === reporterId) throw new Refusal(400, 'own_content', 'Delete your own instead');
    const isRecent = gt(reports.createdAt, new Date(now().getTime() - DAY_MS));
    if (
      (await db.$count(reports, and(eq(reports.reporterId, reporterId), isRecent))) >= MAX_REPORTS_PER_DAY
    ) {
      throw new Refusal(
        429,
        'rate_limited',
        `An account sends at most ${MAX_REPORTS_PER_DAY} reports in 24 hours`,
      );
    }
    await db
      .insert(reports)
      .values({ reporterId, [reportKey]: id, reason, createdAt: now() })
      .onConflictDoNothing();
    mailReports();
  });

  serve(api, getBlocks, async (request) => ({
    users: await db
      .select({ id: users.id, displayName: users.displayName })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(eq(blocks.userId, userOf(request).id))
      .orderBy(desc(blocks.createdAt)),
  }));

  serve(api, blockUser, async (request) => {
    const userId = userOf(request).id;
    const blockedId = request.params.userId.toLowerCase();
    if (blockedId === userId) throw new Refusal(400, 'own_content', 'You cannot block yourself');
    if ((await db.$count(users, eq(users.id, blockedId))) === 0) throw notFound('user');
    if ((await db.$count(blocks, eq(blocks.userId, userId))) >= MAX_BLOCKED_USERS) {
      throw new Refusal(409, 'too_many', `At most ${MAX_BLOCKED_USERS} people can be blocked`);
    }
    await db.insert(blocks).values({ userId, blockedId, createdAt: now() }).onConflictDoNothing();
  });

  serve(api, unblockUser, async (request) => {
    await db
      .delete(blocks)
      .where(and(eq(blocks.userId, userOf(request).id), eq(blocks.blockedId, request.params.userId)));
  });
}
