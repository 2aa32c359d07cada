type Credentials = { token: string | null; userId?: string; orgId?: string | null };

/** `token` is null in the browser, where the cookie identifies the session. */
export function buildAuthHeaders({ token, userId, orgId }: Credentials): Record<string, string> {
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (userId) headers['X-User-Id'] = userId;
  if (orgId) headers['X-Org-Id'] = orgId;
  return headers;
}
