// Opens each screen and sheet in French. SHOTS names a folder for a picture of each.
import { globSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { button, expect, test } from './app';
import { audit } from './steps/audit';
import { restoreAtFirstLaunch } from './steps/backup';

const db = new DatabaseSync('tests/formats/1/device/records.sqlite', { readOnly: true });
const id = (table, where = '1') =>
  db
    .prepare(
      `select ${table === 'repairs' ? 'projectId as id' : 'id'} from ${table} where ${where} order by rowid`,
    )
    .get().id;
const project = `/projects/${id('projects')}`;
const draft = `/quotes/${id('quotes', `status = 'draft'`)}`;
const invoice = `/invoices/${id('invoices')}`;
const ducts = `/ducts/${id('ductNetworks', 'validatedAt is not null')}`;
const form = (kind) => `/forms/${id('forms', `kind = '${kind}'`)}`;
const MENU = 'Autres actions';

/** An address, then the buttons to press there. */
const GROUPS = {
  sections: [
    ['/'],
    ['/search'],
    ['/customers', 'Ajouter'],
    [`/customers/${id('customers')}`, 'Ajouter un équipement'],
    ['/projects'],
    ['/new-job'],
    ['/documents'],
    ['/catalogue', /^Daikin/],
    ['/model?id=FTXP20N9'],
    ['/troubleshooting', 'Ne refroidit pas'],
    ['/fault?id=none'],
    [`/units/${id('units', 'nextCheckOn is not null')}`, 'Nouvelle fiche d’intervention'],
    [`/repairs/${id('repairs')}`, 'Devis de dépannage'],
  ],
  site: [
    [project, MENU],
    [`${project}?tab=rooms`, /^Séjour \d/],
    [`${project}?tab=equipment`],
    [`/equipment/${id('equipmentSets')}`],
    [`${project}?tab=ducts`],
    [ducts, /^Chemin critique/],
    [ducts, 'Ajouter au devis'],
    [ducts, MENU, 'Fond de plan'],
    [`${ducts}/pdf`],
    [`${project}?tab=media`],
    [`/media/${id('media')}`],
    [`/sketch?projectId=${id('projects')}`],
    [`${project}?tab=documents`, /^Nouveau procès-verbal/],
    [`${project}?tab=history`],
    [`/sizing-note/${id('projects')}`],
  ],
  documents: [
    [draft, /^Travaux en plus/],
    [draft, /^TVA du chantier/],
    [draft, /^Remise, acompte/],
    [`${draft}/sign`],
    [`${draft}/pdf`],
    [`/quotes/${id('quotes')}`],
    [invoice, 'Encaisser'],
    [invoice, MENU, 'Avoir partiel'],
    [`${invoice}/pdf`],
    [`/invoice-drafts/${id('invoiceDrafts')}`],
    [form('intervention')],
    [form('acceptance'), 'Lever des réserves'],
    [form('contract')],
    [`${form('contract')}/sign`],
    [`${form('contract')}/pdf`],
  ],
  settings: [
    ['/settings'],
    ['/onboarding'],
    ['/company'],
    ['/legal'],
    ['/backup'],
    ['/accounts'],
    ['/fluids'],
    ['/prices'],
    ['/library'],
    ['/licence?limit=indoorUnits'],
    ['/privacy'],
  ],
};

test.use({ locale: 'fr-FR' });

test('the tour has every route', () => {
  const visited = Object.values(GROUPS).flatMap((stops) =>
    stops.map(([path]) => path.split('?')[0].replace(/[\da-f-]{36}/, '[id]')),
  );
  const routes = globSync('**/*.tsx', { cwd: 'src/app' })
    .filter((file) => !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(tabs\)|\/index|\.tsx/g, '') || '/');
  expect(routes.filter((route) => !visited.includes(route))).toEqual([]);
});

for (const [group, stops] of Object.entries(GROUPS)) {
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
