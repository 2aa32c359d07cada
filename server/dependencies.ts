import type { Pool } from 'pg';

import type { Config } from './config';
import type { FileStore } from './features/files/fileStore';
import type { Mailer } from './mail/mailer';

export type Dependencies = { pool: Pool; mailer: Mailer; fileStore: FileStore; config: Config };
