/** Serves the exported dev entry. Each worker's server listens on one of the following ports. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8200);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
