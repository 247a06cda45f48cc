import type { IsoDate, IsoInstant } from '@/domain/dates';
import type { FrozenQuote } from '@/domain/frozenDocument';
import type { Cents } from '@/domain/money';
import type { Quote, QuoteContent } from '@/domain/quote';
import { frozenRows, type Json } from '../columns';

export interface QuoteTables {
  /** The dates and totals repeat `content`, so that lists need not parse it. */
  quotes: Omit<Quote, 'content'> & {
    content: Json<QuoteContent>;
    issueDate: IsoDate;
    validUntil: IsoDate;
    totalHt: Cents;
    totalTtc: Cents;
  };
  /** A quote as it was sent, as it was shown for signing, or as it was signed. */
  quoteCopies: {
    id: string;
    quoteId: string;
    purpose: 'sent' | 'shown' | 'signed';
    revision: number;
    at: IsoInstant;
    pdfSha256: string;
    logoSha256: string | null;
    snapshot: Json<FrozenQuote>;
  };
}

export const quotesSchema = [
  `CREATE TABLE quotes (
    id TEXT PRIMARY KEY,
    number TEXT NOT NULL UNIQUE,
    revision INTEGER NOT NULL,
    saveCount INTEGER NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    status TEXT NOT NULL,
    issueDate TEXT NOT NULL,
    validUntil TEXT NOT NULL,
    totalHt INTEGER NOT NULL,
    totalTtc INTEGER NOT NULL,
    sentAt TEXT,
    signedAt TEXT,
    signerName TEXT,
    withdrawnAt TEXT,
    content TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX quotes_by_project ON quotes (projectId)`,
  `CREATE INDEX quotes_by_status ON quotes (status, number, projectId, sentAt)`,
  `CREATE INDEX quotes_by_number ON quotes (number, projectId)`,
  `CREATE TRIGGER signed_quotes_no_update
   BEFORE UPDATE OF id, number, revision, projectId, status, issueDate, validUntil, totalHt,
     totalTtc, signedAt, signerName, content ON quotes WHEN OLD.status = 'signed'
   BEGIN SELECT RAISE(ABORT, 'signed quotes are frozen'); END`,
  `CREATE TRIGGER signed_quotes_no_delete BEFORE DELETE ON quotes WHEN OLD.status = 'signed'
   BEGIN SELECT RAISE(ABORT, 'signed quotes are frozen'); END`,
  `CREATE TABLE quoteCopies (
    id TEXT PRIMARY KEY,
    quoteId TEXT NOT NULL REFERENCES quotes ON DELETE CASCADE,
    purpose TEXT NOT NULL,
    revision INTEGER NOT NULL,
    at TEXT NOT NULL,
    pdfSha256 TEXT NOT NULL REFERENCES blobs,
    logoSha256 TEXT REFERENCES blobs,
    snapshot TEXT NOT NULL,
    UNIQUE (quoteId, purpose, revision)
  ) STRICT`,
  ...frozenRows('quoteCopies', `OLD.purpose != 'sent'`),
  // A deleted project must not leave its customer's details behind in a PDF.
  `CREATE TRIGGER quoteCopies_drop_pdf AFTER DELETE ON quoteCopies BEGIN
    DELETE FROM blobs WHERE sha256 = OLD.pdfSha256 AND sha256 NOT IN (SELECT pdfSha256 FROM quoteCopies);
  END`,
];
