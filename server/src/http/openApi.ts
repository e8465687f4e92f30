import { ACCESS_RULES, type Capability, ignoresAccessToken, may } from '@castles/core/access';
import fastifySwagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

function describeAccess(access: Capability): FastifySchema {
  const bearer = { bearer: [] };
  const withToken = may('guest', access) ? [{}, bearer] : [bearer];
  return {
    description: `Access rule \`${access}\`: ${ACCESS_RULES[access].join(', ')}.`,
    security: ignoresAccessToken(access) ? [] : withToken,
  };
}

/** Serves `/openapi.json`, made from the schemas and access rules of the routes that follow. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      info: { title: 'Castle Visit Tracker API', version: '1' },
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer', description: 'The accessToken from POST /auth/session' },
        },
      },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const access = input.route.config?.access;
      return { url, schema: { ...schema, ...(access && describeAccess(access)) } };
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
