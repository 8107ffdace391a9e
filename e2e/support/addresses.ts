/** The test stack uses three consecutive ports, apart from those of `npm run dev`. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const APP_PORT = API_PORT + 2;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const CONTROL_URL = `http://127.0.0.1:${API_PORT + 1}`;

/** E2E_APP_URL names a running Expo server, which saves the web export while iterating. */
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;
