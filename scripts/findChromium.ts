import which from 'which';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string | undefined {
  const paths = PROGRAM_NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? []);
  return process.env.CHROMIUM_PATH ?? paths[0];
}
