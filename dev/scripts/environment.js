/** The ports and database of `npm run dev`. Each can be set in the environment. */
const devEnvironment = {
  API_PORT: process.env.API_PORT ?? '8000',
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? '5173',
  DATABASE_URL: process.env.DATABASE_URL ?? 'postgres:///tributary_dev',
};

/** End-to-end tests use the next ports and their own database, so both can run at once. */
const testEnvironment = {
  API_PORT: String(Number(devEnvironment.API_PORT) + 1),
  PREVIEW_PORT: String(Number(devEnvironment.PREVIEW_PORT) + 1),
  DATABASE_URL: devEnvironment.DATABASE_URL.replace(/(\?|$)/, '_e2e$1'),
  AUTH_REQUESTS_PER_MINUTE: '10000',
};

module.exports = { devEnvironment, testEnvironment };
