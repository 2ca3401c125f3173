import { execFileSync } from 'node:child_process';

import { PROJECT_DIRECTORY, WEB_EXPORT_DIRECTORY } from './paths';

/** Exports the dev entry for the browser, unless SKIP_BUILD asks to reuse the last export. */
export default function buildApp() {
  if (process.env.SKIP_BUILD) return;
  const options = ['--platform', 'web', '--no-minify', '--output-dir', WEB_EXPORT_DIRECTORY];
  execFileSync('npx', ['expo', 'export', ...options, 'dev'], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
