import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';
import path from 'node:path';

import type { Config } from '@/server/config';

import { throwRouteNotFound } from './errors';

type Directives = Record<string, string[]>;

const APP_DIRECTIVES: Directives = {
  defaultSrc: ["'self'"],
  baseUri: ["'none'"],
  objectSrc: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  // The barcode decoder is WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web creates its style elements at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos that are not uploaded yet are shown and read through blob: and data: URLs.
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  workerSrc: ["'self'", 'blob:'],
  fontSrc: ["'self'"],
};

const GOOGLE_MAPS_ORIGINS = ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'];
const GOOGLE_MAPS_DIRECTIVES: Directives = {
  scriptSrc: ['https://maps.googleapis.com', 'https://maps.gstatic.com'],
  styleSrc: ['https://fonts.googleapis.com'],
  imgSrc: GOOGLE_MAPS_ORIGINS,
  connectSrc: GOOGLE_MAPS_ORIGINS,
  fontSrc: ['https://fonts.gstatic.com'],
};

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function buildDirectives(config: Config): Directives {
  if (!config.isGoogleMapsEnabled) return APP_DIRECTIVES;
  return Object.fromEntries(
    Object.entries(APP_DIRECTIVES).map(([name, sources]) => [name, sources.concat(GOOGLE_MAPS_DIRECTIVES[name] ?? [])]),
  );
}

function setCacheHeader(reply: FastifyReply, filePath: string): void {
  const isHashed = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Creates the Fastify plugin that serves the exported web app from `buildDirectory`. */
export function createWebBuildPlugin(buildDirectory: string, config: Config): FastifyPluginAsync {
  return async (app) => {
    await app.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: buildDirectives(config) },
      // Google checks a restricted Maps key against the origin in the Referer header.
      referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    });
    await app.register(staticFiles, {
      root: path.resolve(buildDirectory),
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders: setCacheHeader,
    });

    // A path without an extension is a route of the app. Any other is a missing asset.
    app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
      const requestPath = request.params['*'];
      if (requestPath.startsWith('api/') || path.extname(requestPath)) throwRouteNotFound();
      return reply.sendFile('index.html');
    });
  };
}
