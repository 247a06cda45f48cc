// Opens each screen and sheet in French. SHOTS names a folder for a picture of each.
import { globSync } from 'node:fs';
import { TOUR } from '../support/tour';
import { button, expect, test } from './app';
import { audit } from './steps/audit';
import { restoreAtFirstLaunch } from './steps/backup';

test.use({ locale: 'fr-FR' });

test('the tour has every route', () => {
  const visited = Object.values(TOUR).flatMap((stops) =>
    stops.map(([path]) => path.split('?')[0].replace(/[\da-f-]{36}/, '[id]')),
  );
  const routes = globSync('**/*.tsx', { cwd: 'src/app' })
    .filter((file) => !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(tabs\)|\/index|\.tsx/g, '') || '/');
  expect(routes.filter((route) => !visited.includes(route))).toEqual([]);
});

for (const [group, stops] of Object.entries(TOUR)) {
  // The site's screens are those whose layout differs most on a tablet.
  const sizes = group === 'site' || process.env.SHOTS ? '@both' : '';
  test.describe(() => {
    test.use({
      colorScheme: async ({}, provide, { project: { name } }) =>
        provide(name === 'tablet' && !process.env.SHOTS ? 'dark' : 'light'),
    });

    test(`no serious axe finding, and nothing clipped at 130 %: ${group} ${sizes}`, async ({
      page,
    }, { project: { name } }) => {
      test.slow();
      await restoreAtFirstLaunch(page, 'tests/formats/1/backup.tar');
      const findings = [];
      let count = 0;
      let audited = '';
      async function look(where) {
        await page.waitForTimeout(process.env.SHOTS ? 1000 : 150);
        await expect(page.getByLabel('Chargement')).toHaveCount(0);
        if (process.env.SHOTS)
          await page.screenshot({
            path: `${process.env.SHOTS}/${name}-${group}-${String(++count).padStart(2, '0')}.png`,
          });
        findings.push(...(await audit(page)).map((finding) => `${where} · ${finding}`));
      }
      for (const [path, ...presses] of stops) {
        await page.goto(path);
        await page.getByRole('button').first().waitFor();
        if (path !== audited) await look(path);
        audited = path;
        for (const press of presses) await button(page, press).last().click();
        if (presses.length > 0) await look(`${path} ${presses.at(-1)}`);
      }
      expect(findings).toEqual([]);
    });
  });
}
