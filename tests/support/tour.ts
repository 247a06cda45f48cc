// Each screen and sheet of the records in `tests/formats/1`, in French.
import { DatabaseSync } from 'node:sqlite';

const db = new DatabaseSync('tests/formats/1/device/records.sqlite', { readOnly: true });
export const id = (table, where = '1') =>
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
export const TOUR = {
  sections: [
    ['/'],
    ['/search'],
    ['/customers', 'Ajouter'],
    [`/customers/${id('customers')}`, 'Ajouter un équipement'],
    [`/customers/${id('customers')}`, 'Dépannage'],
    ['/projects'],
    ['/new-job'],
    ['/documents'],
    ['/documents?status=forms'],
    ['/leak-checks'],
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
