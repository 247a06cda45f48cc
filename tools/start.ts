import { execSync } from 'node:child_process';
import { serveApp } from './serveApp';

async function start(): Promise<void> {
  execSync('npm run -s build:web', { stdio: 'inherit' });
  const { url } = await serveApp('dist/web', Number(process.env.PORT ?? 8081));
  console.log(`\nOpen ${url}`);
}

void start();
