// Installs the package outside the checkout: from `npm pack`'s file, or from what PACKAGE names, such as a git URL.
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { button, shown } from '../browser/app';
import { onboard } from '../browser/steps/job';
import { referenceJob } from '../browser/steps/referenceJob';

test('the installed command serves the app and the catalogue', async ({ browser }) => {
  const cwd = mkdtempSync(join(tmpdir(), 'hvac-installed-'));
  const npm = (args, options?) =>
    execFileSync('npm', [...args, '--loglevel=error'], { encoding: 'utf8', ...options }).trim();
  const source = process.env.PACKAGE ?? join(cwd, npm(['pack', '--pack-destination', cwd]));
  writeFileSync(join(cwd, 'package.json'), '{}');
  npm(['install', '--prefer-offline', '--no-audit', source], { cwd });

  const command = join(cwd, 'node_modules/.bin/hvac-quoting');
  const run = (...args) => spawnSync(command, args, { cwd, encoding: 'utf8' });
  expect(run('--help')).toMatchObject({ status: 0, stdout: expect.stringContaining('--port') });
  expect(run('--port', 'x')).toMatchObject({ status: 1, stderr: expect.stringContaining('"x"') });

  const server = spawn(command, ['--port', '0'], { cwd });
  try {
    const url = new URL(String(await once(server.stdout, 'data')).replace('Open ', ''));
    expect(run('--port', url.port).stderr).toContain('in use');
    const page = await browser.newPage({ baseURL: url.href });
    await onboard(page);
    expect(await referenceJob(page)).toBeLessThanOrEqual(30);
    await page.goto('/catalogue');
    await button(page, 'Check for updates').click();
    await expect(shown(page, 'up to date')).toBeVisible();
  } finally {
    server.kill();
    rmSync(cwd, { recursive: true });
  }
});
