// The one module through which services load the spreadsheet code: see `pdfs.ts`.
export { accountsArchive } from './accountsArchive';
export { csv } from './csv';
export { readSpreadsheet } from './spreadsheet';
