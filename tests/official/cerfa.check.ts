// Needs the government's blank, which the project does not hold: CERFA_BLANK names it.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, onTestFinished, test } from 'vitest';
import { createCatalogueHost } from '@/platform/catalogueHost.node';
import { createFilePicker } from '@/platform/filePicker.node';
import { updateCatalogue } from '@/services/catalogue/updateCatalogue';
import { pickBlank } from '@/services/forms/officialBlank';
import { getFormPdf } from '@/services/forms/signForm';
import { getQuotePdf } from '@/services/quotes/quoteCopies';
import { serveApp } from '../../tools/serveApp';
import { openDevice } from '../support/device';
import { fullSheet, seedForm, signBoth } from '../support/forms';
import { pdfPages, readPdf } from '../support/pdfText';
import { publishLater } from '../support/published';
import { seedProject, seedQuote } from '../support/records';

const path = process.env.CERFA_BLANK;
const blank = readFileSync(path);

test('each value is read back from its own box, and the other boxes are empty', async () => {
  const { ctx } = await openDevice({ ports: { filePicker: createFilePicker(path) } });
  await pickBlank(ctx);
  const { bytes } = await getFormPdf(
    ctx,
    await signBoth(ctx, await seedForm(ctx, await seedProject(ctx), fullSheet)),
  );
  mkdirSync('dist', { recursive: true });
  writeFileSync('dist/cerfa-15497.pdf', bytes);

  const [[printed], pages] = [await readPdf(blank), await readPdf(bytes)];
  const added = pages[0].pieces.filter(
    ({ str, x, y }) =>
      str.trim() &&
      !printed.pieces.some((piece) => piece.str === str && piece.x === x && piece.y === y),
  );
  const boxes = {};
  for (const field of (await PDFDocument.load(blank)).getForm().getFields()) {
    field.acroField.getWidgets().forEach((widget, rank) => {
      const box = widget.getRectangle();
      const inside = added.filter(
        ({ x, y, width }) =>
          x >= box.x &&
          x + width <= box.x + box.width + 2 &&
          y >= box.y - 1 &&
          y < box.y + box.height - 2,
      );
      if (inside.length > 0)
        boxes[field.getName() + (rank || '')] = inside
          .map(({ str }) => str)
          .join(' ')
          .replace(/\s+/g, ' ');
    });
  }
  const ticked =
    'Maintenance CtrlNonPerio Autre HFC_50 Avec_12m Fuite_Oui Rep_Fuite1_realisee Rep_Fuite2_AFaire Rep_Fuite3_realisee 12_UN1078';
  expect(pages).toHaveLength(1);
  expect((await PDFDocument.load(bytes)).getForm().getFields()).toEqual([]);
  expect(boxes).toEqual({
    ...Object.fromEntries(ticked.split(' ').map((name) => [`Case_${name}`, 'X'])),
    Bouton_Oui: 'X',
    Fiche_no: 'FI-2027-0001',
    Operateur: 'Clim Exemple 4 rue des Artisans, 69007 Lyon SIRET 123 456 782 00010',
    Attestation_no: 'N° 0000001',
    Detenteur: 'Hélène Exemple 12 allée des Tilleuls, 69100 Villeurbanne',
    Equipement_ID: 'Groupe extérieur, n° de série SN-0001',
    Equipement_Fluide: '410A',
    Equipement_Charge: '25',
    Equipement_teqCO2: '52,2',
    Autre: 'Rétrofit',
    Detecteur_ID: 'Détecteur D-12',
    Controle_Jour: '03',
    Controle_Mois: '11',
    Controle_Annee: '2026',
    Fuite_Loca_1: 'Raccord flare 3/8" <liquide> & vanne',
    Fuite_Loca_2: 'Brasure du détendeur',
    Fuite_Loca_3: 'Échangeur, ΔT anormal ?',
    '11_Quantite': '2',
    '11_QA': '0,3',
    '11_Denom': 'R454B',
    '11_QB': '1,2',
    '11_QC': '0,5',
    '11_QDE': '3,25',
    '11_QD': '2',
    '11_BSFF': fullSheet.bsff,
    '11_QE': '1,25',
    '11_Contenant_ID': 'B-001, B-002',
    '13_Instal': fullSheet.destination,
    '14_Observations': fullSheet.notes,
    Sign_Operateur_Nom: 'Technicien Exemple',
    Sign_Operateur_Qualite: 'Frigoriste',
    Sign_Operateur_Date: '05/01/2027',
    Sign_Detenteur_Nom: 'Hélène Exemple',
    Sign_Detenteur_Qualite: 'Propriétaire',
    Sign_Detenteur_Date: '05/01/2027',
  });
});

test('a blank published with the catalogue takes the drawn sheet’s place in a quote', async () => {
  const folder = publishLater(undefined, blank);
  const { url, server } = await serveApp(folder, 0, folder);
  onTestFinished(() => void [server.close(), rmSync(folder, { recursive: true })]);
  const { ctx } = await openDevice({ ports: { catalogueHost: createCatalogueHost(url) } });
  await updateCatalogue(ctx);
  const { quoteId } = await seedQuote(ctx, { annexes: ['intervention', 'acceptance'] });
  const pages = await pdfPages((await getQuotePdf(ctx, quoteId)).bytes);
  expect(pages[0]).toContain('DEVIS');
  expect(pages.at(-2)).toContain('PROCÈS-VERBAL');
  expect(pages.at(-1)).toMatch(/N° 15497\*04.*Hélène Exemple/);
  expect(pages.join()).not.toContain('pas l’imprimé officiel');
});
