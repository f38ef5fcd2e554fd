/** `npm run dev`: checks the prerequisites, migrates, then starts the server and Metro. */

import { spawn, spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

import { SERVER_PORT } from './serverPort';

const SERVER_COMMAND = 'poetry -C server run';
const MANAGE_COMMAND = `${SERVER_COMMAND} python manage.py`;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

process.env.DJANGO_SETTINGS_MODULE = 'dev.settings.development';
// Customer links must open on a phone, so they cannot point at localhost.
process.env.LAN_URL = `http://${findLanAddress()}:${SERVER_PORT}`;

const migration = spawnSync(`${MANAGE_COMMAND} migrate --skip-checks -v0`, {
  shell: true,
  stdio: 'inherit',
});
if (migration.status !== 0) process.exit(1);

// The app works without the Portuguese speech model, so a failed download stops nothing.
spawn(`${MANAGE_COMMAND} download_speech_model`, { shell: true, stdio: 'inherit' });

concurrently(
  [
    `${SERVER_COMMAND} uvicorn config.asgi:application --host 0.0.0.0 --port ${SERVER_PORT} --reload`,
    'expo start dev',
  ],
  // Raw mode leaves Metro attached to the terminal, where it prints the QR code.
  { raw: true, killOthersOn: ['failure', 'success'] },
).result.catch(() => process.exit(1));
