// The tests use TEST_PORT and the ports after it, and a database that each run recreates.
export const API_PORT = Number(process.env.TEST_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
// TEST_API_URL names a server that is already running, such as the one of `npm run benchmark`.
export const API_URL = process.env.TEST_API_URL ?? `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432');
databaseUrl.pathname = `/keyrack_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.href;
