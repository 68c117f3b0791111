import { resolve } from 'node:path';

const FIRST_REDIS_INDEX = 8;

/** From 0 to 7. Runs with different values share no port, database or directory. */
export const instanceIndex = Number(process.env.E2E_INSTANCE ?? 0);

/** Does not use `URL`, which rejects valid addresses such as `postgresql://user@/name`. */
function replaceDatabase(serverUrl: string, database: string | number): string {
  return serverUrl.replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${database}`);
}

export const serverEnvironment = {
  API_PORT: String(18000 + instanceIndex),
  PREVIEW_PORT: String(15170 + instanceIndex),
  SIP_PORT: String(15060 + instanceIndex),
  DEV_HOST: '127.0.0.1',
  DEV_DATA_DIRECTORY: resolve(__dirname, `../../backend/.data/e2e-${instanceIndex}`),
  DATABASE_URL: replaceDatabase(
    process.env.DATABASE_URL ?? 'postgresql://localhost',
    `rispondo_e2e_${instanceIndex}`,
  ),
  REDIS_URL: replaceDatabase(
    process.env.REDIS_URL ?? 'redis://localhost:6379',
    FIRST_REDIS_INDEX + instanceIndex,
  ),
};

export const apiUrl = `http://127.0.0.1:${serverEnvironment.API_PORT}`;
export const previewUrl = `http://127.0.0.1:${serverEnvironment.PREVIEW_PORT}`;
