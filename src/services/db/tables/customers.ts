import type { Address } from '@/domain/address';
import type { Customer } from '@/domain/customer';
import type { Json } from '../columns';

export interface CustomerTables {
  customers: Omit<Customer, 'billingAddress'> & {
    billingAddress: Json<Address>;
    /** Folded, the name first, so that it also sorts. */
    searchText: string;
  };
}

export const customersSchema = [
  `CREATE TABLE customers (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    name TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    billingAddress TEXT NOT NULL,
    regNo TEXT NOT NULL,
    vatNo TEXT NOT NULL,
    notes TEXT NOT NULL,
    searchText TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX customers_by_name ON customers (searchText, id)`,
];
