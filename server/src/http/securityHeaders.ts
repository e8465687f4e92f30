import type { FastifyInstance } from 'fastify';

// No Cross-Origin-Opener-Policy or -Embedder-Policy: they cut the sign-in pop-up off from the app.
const HEADERS = {
  'x-content-type-options': 'nosniff',
  // A sign-in code travels in an address.
  'referrer-policy': 'no-referrer',
  // Browsers heed this over HTTPS only, so local mode is not touched.
  'strict-transport-security': 'max-age=31536000',
};

export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.headers(HEADERS);
    done();
  });
}
