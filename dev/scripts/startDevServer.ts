import { spawn } from 'node:child_process';

const port = process.env.PORT ?? '8081';
const previewUrl = `http://localhost:${port}/preview.html`;

console.log(`Browser preview:     ${previewUrl}`);
console.log(`With a sample class: ${previewUrl}?data=sample\n`);

// Offline mode lets the server start without internet access. Set EXPO_OFFLINE=0 to sign in to Expo.
const env = {
  EXPO_OFFLINE: '1',
  ...process.env,
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_FOLDER: 'dev/public',
};
spawn('expo', ['start', '--port', port, ...process.argv.slice(2)], { stdio: 'inherit', env }).on(
  'exit',
  (exitCode) => process.exit(exitCode ?? 1),
);
