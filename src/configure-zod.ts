import { z } from 'zod';

// zod would generate a parser for each schema with `new Function`, which Hermes
// has to compile on the phone. A schema reads this setting when it is created.
z.config({ jitless: true });
