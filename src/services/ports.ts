// What the services need from a device. `src/platform` has a phone, a web and a Node side of each.
import type { Address } from '@/domain/address';
import type { Product, Purchase } from '@/domain/purchases';
import type { Fonts } from './fonts';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface Clock {
  now(): Date;
  /** As "Europe/Paris". */
  timeZone(): string;
}

export interface Hashing {
  uuid(): string;
  /** In lower-case hexadecimal. */
  sha256(bytes: Bytes): Promise<string>;
}

export type SqlValue = string | number | null | Bytes;

export interface SqlConnection {
  /** Runs one statement. */
  execute(sql: string, params: readonly SqlValue[]): Promise<Record<string, SqlValue>[]>;
  close(): Promise<void>;
}

export interface Databases {
  open(name: string): Promise<SqlConnection>;
}

/** Small values that belong to the device and stay out of backups. */
export interface Vault {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Bytes;
}

/** The only way out of the device, and the user always starts it. */
export interface Outbox {
  /** Opens the share sheet, or downloads on web. Whether anything was sent cannot be known. */
  share(files: readonly OutgoingFile[], note?: { subject: string; body: string }): Promise<void>;
  /**
   * Shares a file too large to hold in memory, once all of it is written. False if the sheet reports a
   * cancel, which Android may also do after a good send.
   */
  shareStream(file: Omit<OutgoingFile, 'bytes'>, stream: ReadableStream<Bytes>): Promise<boolean>;
  print(pdf: OutgoingFile): Promise<void>;
}

interface PickedContact {
  name: string;
  company: string;
  phone: string;
  email: string;
  address: Address;
}

export interface Contacts {
  pick(): Promise<PickedContact | 'cancelled' | 'denied' | 'unavailable'>;
}

export type PictureSource = 'camera' | 'library';

export interface Picture {
  uri: string;
  /** Its format has no transparency. */
  opaque: boolean;
}

export interface Jpeg {
  /** A temporary copy. */
  uri: string;
  bytes: Bytes;
  width: number;
  height: number;
}

export interface Images {
  /** None if the user cancels. */
  pick(source: PictureSource, many: boolean): Promise<Picture[] | 'denied'>;
  /** Upright, on white, with no metadata, and no side longer than `maxPx`. */
  toJpeg(picture: Picture, maxPx: number): Promise<Jpeg>;
}

/** The app's own storage, in flat folders. */
export interface Files {
  write(folder: string, name: string, bytes: Bytes): Promise<void>;
  read(folder: string, name: string): Promise<Bytes>;
  /** For showing it. It lasts only as long as the app runs. */
  uri(folder: string, name: string): Promise<string>;
  remove(folder: string, name: string): Promise<void>;
  clear(folder: string): Promise<void>;
  /** Removes the copies that picking, converting and sharing made before that moment. */
  removeCopies(before: Date): Promise<void>;
}

/** The server of catalogue files, and the only one that the app ever calls. */
export interface CatalogueHost {
  /** A plain GET that carries nothing about the user. Null when this build has no address. */
  get(path: string, signal: AbortSignal): Promise<Pick<Response, 'status' | 'body'> | null>;
}

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Bytes>;
  open(): Promise<ReadableStream<Bytes>>;
}

export interface FilePicker {
  /** Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
}

export interface StorePurchase extends Purchase {
  /** Tells the store that it is saved. Google refunds a purchase after three days without this. */
  acknowledge(): Promise<void>;
}

/** Each price as the store writes it. */
export type StoreOffers = Partial<Record<Product, string>>;

export interface Billing {
  simulated: boolean;
  offers(): Promise<StoreOffers>;
  buy(product: Product): Promise<StorePurchase[] | 'cancelled'>;
  purchases(): Promise<StorePurchase[]>;
  /** Like `purchases`, but it may ask the user to sign in. */
  restore(): Promise<StorePurchase[]>;
  listen(onPurchase: (purchase: StorePurchase) => void): void;
  /** Opens the store's own page for the subscription. */
  manage(): Promise<void>;
}

export interface Ports {
  billing: Billing;
  catalogueHost: CatalogueHost;
  clock: Clock;
  contacts: Contacts;
  databases: Databases;
  filePicker: FilePicker;
  files: Files;
  fonts: Fonts;
  hashing: Hashing;
  images: Images;
  outbox: Outbox;
  vault: Vault;
}
