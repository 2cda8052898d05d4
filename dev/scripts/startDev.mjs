import { devEnvironment } from './environment.js';
import { listServerCommands, prepareDatabase, runCommands, VITE_CONFIG } from './processes.mjs';

prepareDatabase(devEnvironment);
console.log(`Preview:     http://localhost:${devEnvironment.PREVIEW_PORT}`);
console.log(`Back office: http://localhost:${devEnvironment.API_PORT}/admin/`);
console.log('Test logins: dev/testLogins.json');

const host = process.env.API_HOST ?? '127.0.0.1';
const reloadOptions = '--reload --reload-dir apps --reload-dir config --reload-dir ../dev/server';
await runCommands(
  [
    ...listServerCommands(devEnvironment, `--host ${host} ${reloadOptions} --no-access-log`),
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: `vite ${VITE_CONFIG} --clearScreen false` },
  ],
  devEnvironment,
);
