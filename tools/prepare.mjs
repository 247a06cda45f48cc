// Builds what the package ships. `prepare` is the one script that npm runs both for `npm pack` and for
// an install from git. It also runs after each install in a checkout, where there is nothing to build.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { relative } from 'node:path';

const calledFrom = process.env.INIT_CWD ?? '.';
const inCheckout = existsSync(calledFrom) && !relative('.', calledFrom).startsWith('..');

if (process.env.npm_command === 'pack' || !inCheckout) {
  // The build installs this clone's own packages, wherever the user asked for the command to go.
  const env = { ...process.env, npm_config_global: 'false', npm_config_location: 'user' };
  execSync('npm run -s build:web && npm run -s build:cli', { env, stdio: ['ignore', 2, 2] });
}
