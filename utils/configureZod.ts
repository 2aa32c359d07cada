import { z } from 'zod';

// zod otherwise compiles schemas with `new Function`, which the web app's content security policy forbids.
z.config({ jitless: true });
