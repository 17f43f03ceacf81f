import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './runExpo.mjs';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];

/**
 * Generates the native project for `platform` in a temporary directory, which leaves a developer's android/ and ios/
 * untouched. Returns a function that reads one of the generated files.
 */
export function prebuildProject(platform, environmentOverrides) {
  const directory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', directory, '--no-install', '--platform', platform], environmentOverrides);
  return (filePath) => readFileSync(path.join(directory, platform, filePath), 'utf8');
}
