import type { Router } from '@/server/http/router';

export function registerMapRoutes(router: Router): void {}
