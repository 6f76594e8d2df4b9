import * as z from 'zod';

// zod compiles object schemas with `new Function`, which the content security policy forbids.
z.config({ jitless: true });
