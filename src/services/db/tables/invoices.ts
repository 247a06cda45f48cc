import type { IsoDate, IsoInstant } from '@/domain/dates';
import type { FrozenInvoice, InvoiceKind } from '@/domain/frozenDocument';
import type { Cents } from '@/domain/money';
import type { JournalEntry } from '@/domain/payment';
import type { QuoteContent } from '@/domain/quote';
import type { InvoiceStatus } from '../../invoices/balances';
import { frozenRows, type Json } from '../columns';

export interface InvoiceTables {
  payments: JournalEntry;
  /** What the journal and the credit notes come to, kept with what lists filter by, so that they read narrow rows. */
  invoiceStates: {
    invoiceId: string;
    number: string;
    customerId: string;
    status: InvoiceStatus;
    dueDate: IsoDate;
  };
  invoiceDrafts: {
    id: string;
    projectId: string;
    replaces: string | null;
    content: Json<QuoteContent>;
  };
  /** Invoices and credit notes. The columns repeat `snapshot`, so that lists need not parse it. */
  invoices: {
    id: string;
    number: string;
    kind: InvoiceKind;
    customerId: string;
    projectId: string | null;
    quoteId: string | null;
    creditNoteOf: string | null;
    buyerName: string;
    issueDate: IsoDate;
    dueDate: IsoDate;
    totalHt: Cents;
    totalTtc: Cents;
    issuedAt: IsoInstant;
    pdfSha256: string;
    logoSha256: string | null;
    snapshot: Json<FrozenInvoice>;
  };
}

export const invoicesSchema = [
  `CREATE TABLE invoices (
    id TEXT PRIMARY KEY,
    number TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    customerId TEXT NOT NULL REFERENCES customers,
    projectId TEXT REFERENCES projects,
    quoteId TEXT REFERENCES quotes,
    creditNoteOf TEXT REFERENCES invoices,
    buyerName TEXT NOT NULL,
    issueDate TEXT NOT NULL,
    dueDate TEXT NOT NULL,
    totalHt INTEGER NOT NULL,
    totalTtc INTEGER NOT NULL,
    issuedAt TEXT NOT NULL,
    pdfSha256 TEXT NOT NULL REFERENCES blobs,
    logoSha256 TEXT REFERENCES blobs,
    snapshot TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX invoices_by_customer ON invoices (customerId)`,
  `CREATE INDEX invoices_by_project ON invoices (projectId)`,
  `CREATE INDEX invoices_by_quote ON invoices (quoteId)`,
  `CREATE INDEX invoices_by_credited ON invoices (creditNoteOf)`,
  `CREATE INDEX invoices_by_date ON invoices (issueDate)`,
  ...frozenRows('invoices'),
  `CREATE TABLE payments (
    rank INTEGER PRIMARY KEY,
    invoiceId TEXT NOT NULL REFERENCES invoices,
    date TEXT NOT NULL,
    means TEXT NOT NULL,
    amount INTEGER NOT NULL,
    reverses INTEGER UNIQUE REFERENCES payments,
    recordedAt TEXT NOT NULL,
    hash TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX payments_by_invoice ON payments (invoiceId)`,
  ...frozenRows('payments'),
  `CREATE TABLE invoiceStates (
    invoiceId TEXT PRIMARY KEY REFERENCES invoices,
    number TEXT NOT NULL,
    customerId TEXT NOT NULL,
    status TEXT NOT NULL,
    dueDate TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX invoiceStates_by_status ON invoiceStates (status, number, dueDate, customerId)`,
  `CREATE INDEX invoiceStates_by_number ON invoiceStates (number, customerId)`,
  `CREATE TABLE invoiceDrafts (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    replaces TEXT REFERENCES invoices,
    content TEXT NOT NULL
  ) STRICT`,
];
