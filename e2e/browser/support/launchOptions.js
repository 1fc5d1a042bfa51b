import { existsSync } from 'node:fs';
import path from 'node:path';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    executableNames.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };
