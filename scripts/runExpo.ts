import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI with no network access, and throws if it fails. */
export function runExpo(args: string[]) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
