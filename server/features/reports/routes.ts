import type { Router } from '@/server/http/router';

export function registerReportRoutes(router: Router): void {}
