import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { ACCESS_RULES, AUDIENCES, isPremiumCapability, may } from '@castles/core/access';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

/** Stops a request that has passed the guard, so that the walk changes nothing. */
const STOP = { 'x-stop-after-guard': 'yes' };
const PASSED = 299;
const UNGUARDED = ['GET /openapi.json', 'HEAD /openapi.json'];
/** Routes that demand more than their rule, depending on the request. */
const ALSO_DEMANDED = { 'PUT /media/:visitPhotoId': 'visitPhotos' };

const routes = [];
const callers = {};
let server;

beforeAll(async () => {
  // Fastify announces each new instance, so this sees every route, also one added outside the guard.
  const watchRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url, config }) => {
      for (const each of [method].flat()) {
        routes.push({ method: each, url, access: config?.access, name: `${each} ${url}` });
      }
    });
  subscribe('fastify.initialization', watchRoutes);
  server = await startTestServer({
    samples: true,
    extend: (api) =>
      api.addHook('preParsing', async (request, reply) => {
        if (request.headers['x-stop-after-guard']) return reply.status(PASSED).send();
      }),
  });
  unsubscribe('fastify.initialization', watchRoutes);
  for (const audience of AUDIENCES) {
    const state = audience === 'free' ? undefined : audience;
    callers[audience] = audience === 'guest' ? server.guest : await server.signIn({ state });
  }
});
afterAll(() => server.close());

const pathOf = ({ url }, id) => url.replace(/:\w+/g, id);
const guarded = () => routes.filter(({ name }) => !UNGUARDED.includes(name));

describe('every route', () => {
  it('has a rule in the access table', () => {
    expect(guarded().filter(({ access }) => !(access in ACCESS_RULES))).toEqual([]);
    expect(routes.filter(({ access }) => isPremiumCapability(access)).map(({ name }) => name)).toEqual(
      expect.arrayContaining(['GET /lists/public', 'GET /events/:id']),
    );
  });

  it('must have one, or the server does not start', async () => {
    const starting = startTestServer({
      db: server.db,
      extend: (api) => api.get('/forgotten', () => 'secret'),
    });
    await expect(starting).rejects.toThrow('GET /forgotten has no access rule');
  });

  it.each(AUDIENCES)('admits a %s user exactly where the table does', async (audience) => {
    const refusals = audience === 'guest' ? [401, 403] : [403];
    for (const route of guarded()) {
      const { status } = await callers[audience].call(route.method, pathOf(route, 'x'), undefined, STOP);
      const rule = ALSO_DEMANDED[route.name] ?? route.access;
      expect(may(audience, rule) ? [PASSED] : refusals, route.name).toContain(status);
    }
  });
});

it('no shared cache may keep a reply that only subscribers get', async () => {
  const { premium, free } = callers;
  const ids = [
    'Q266698',
    (await premium.get('/events')).body.events[0].id,
    (await premium.get('/lists/public')).body.lists[0].id,
  ];
  const forSubscribers = new Set();
  for (const route of guarded().filter(({ method }) => method === 'GET')) {
    for (const path of new Set(ids.map((id) => pathOf(route, id)))) {
      const [full, plain] = [await premium.get(path), await free.get(path)];
      if (full.status !== 200 || JSON.stringify(full.body) === JSON.stringify(plain.body)) continue;
      forSubscribers.add(route.url.split('/')[1]);
      expect(full.headers.get('cache-control'), route.name).toMatch(/no-store|private/);
    }
  }
  expect([...forSubscribers]).toEqual(expect.arrayContaining(['monuments', 'events', 'guestbook', 'lists']));
});
