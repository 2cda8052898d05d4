// Playwright starts this with the end-to-end environment.
import { listServerCommands, prepareDatabase, runCommands } from './processes.mjs';

const environment = { API_PORT: process.env.API_PORT };
prepareDatabase(environment, ['--reset', '--without-partners']);
await runCommands(listServerCommands(environment, '--log-level warning'), environment);
