import { concurrently } from 'concurrently';

const BACKEND_PORT = 3000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

// Expo needs neither an account nor the internet to serve the app.
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

console.log(`
Campus Helper

  Browser preview   http://localhost:${PREVIEW_PORT}   (the first load takes up to a minute)
  Backend           http://localhost:${BACKEND_PORT}/health
  Metro             http://localhost:${METRO_PORT}   (for a development build on a phone)

Expo Go cannot run this app; docs/phone-builds.md explains how to make a development build.
Ctrl-C stops all three.
`);

const { result } = concurrently(
  [
    {
      name: 'backend',
      command: 'tsx dev/server/main.ts',
      // A phone on the same network must be able to reach it.
      env: { HOST: process.env.HOST ?? '0.0.0.0', PORT: BACKEND_PORT, LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
    },
    { name: 'preview', command: `expo start --port ${PREVIEW_PORT}`, cwd: 'dev/preview', env: expoEnvironment },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      cwd: 'apps/mobile',
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

await result.catch(() => {
  process.exitCode = 1;
});
