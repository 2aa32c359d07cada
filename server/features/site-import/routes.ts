import type { Router } from '@/server/http/router';

export function registerSiteImportRoutes(router: Router): void {}
