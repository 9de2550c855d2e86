// The entry of `npm run admin`. The libraries that every command needs load
// before tsx registers, because its hooks slow the loading of each file.
import 'commander';
import 'fast-jwt';
import 'node-pg-migrate';
import 'nodemailer';
import 'pg';
import 'pino';
import 'table';
import { register } from 'tsx/esm/api';
import 'zod';

register();

await import('./src/admin.ts');
