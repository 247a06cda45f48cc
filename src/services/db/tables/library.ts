import type { ModelType } from '@/domain/catalogueModel';
import type { ItemDetails } from '@/domain/library';
import type { Decimal } from '@/domain/money';
import type { Json } from '../columns';

export interface LibraryTables {
  libraryItems: ItemDetails & { id: string; indicative: 0 | 1; searchText: string };
  kits: { id: string; name: string; forTypes: Json<ModelType[]> };
  kitParts: { kitId: string; position: number; itemId: string; qty: Decimal };
}

// The starter prices are round examples, in cents, and no one's tariff.
const starterKits = [
  `INSERT INTO libraryItems (id, kind, label, searchText, unit, sellHt, reference, indicative)
   SELECT *, '', 1 FROM (VALUES
    ('labour', 'labour', 'Main-d’œuvre de pose', 'main d oeuvre de pose', 'h', 6000),
    ('commissioning', 'labour', 'Mise en service : épreuve, tirage au vide, essais', 'mise en service epreuve tirage au vide essais', 'forfait', 20000),
    ('pipe', 'supply', 'Liaison frigorifique isolée et câble', 'liaison frigorifique isolee et cable', 'm', 2500),
    ('trunking', 'supply', 'Goulotte', 'goulotte', 'm', 1500),
    ('drain', 'supply', 'Évacuation des condensats', 'evacuation des condensats', 'm', 500),
    ('bracket', 'supply', 'Support du groupe et plots antivibratiles', 'support du groupe et plots antivibratiles', 'u', 8000),
    ('travel', 'labour', 'Déplacement', 'deplacement', 'forfait', 5000),
    ('repair', 'labour', 'Main-d’œuvre de dépannage', 'main d oeuvre de depannage', 'h', 6000),
    ('leak', 'labour', 'Recherche et réparation de fuite', 'recherche et reparation de fuite', 'forfait', 15000),
    ('fluid', 'supply', 'Fluide frigorigène', 'fluide frigorigene', 'kg', 10000))`,
  `INSERT INTO kits VALUES
    ('outdoor', 'Pose d’un groupe extérieur', '["single","multi"]'),
    ('wall', 'Pose d’une unité murale ou d’une console', '["wall","console","floor"]'),
    ('ceiling', 'Pose d’une cassette ou d’un gainable', '["cassette","ducted"]'),
    ('call', 'Dépannage', '[]'),
    ('topUp', 'Fuite et appoint de fluide', '[]')`,
  `INSERT INTO kitParts VALUES
    ('outdoor', 0, 'labour', '3'), ('outdoor', 1, 'bracket', '1'), ('outdoor', 2, 'commissioning', '1'),
    ('wall', 0, 'labour', '3'), ('wall', 1, 'pipe', '5'), ('wall', 2, 'trunking', '3'), ('wall', 3, 'drain', '4'),
    ('ceiling', 0, 'labour', '6'), ('ceiling', 1, 'pipe', '8'), ('ceiling', 2, 'drain', '6'),
    ('call', 0, 'travel', '1'), ('call', 1, 'repair', '1'),
    ('topUp', 0, 'travel', '1'), ('topUp', 1, 'leak', '1'), ('topUp', 2, 'fluid', '0.5')`,
];

export const librarySchema = [
  `CREATE TABLE libraryItems (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    label TEXT NOT NULL,
    reference TEXT NOT NULL,
    unit TEXT NOT NULL,
    costHt INTEGER,
    sellHt INTEGER,
    indicative INTEGER NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX libraryItems_in_order ON libraryItems (kind, searchText)`,
  `CREATE TABLE kits (id TEXT PRIMARY KEY, name TEXT NOT NULL, forTypes TEXT NOT NULL) STRICT`,
  `CREATE TABLE kitParts (
    kitId TEXT NOT NULL REFERENCES kits ON DELETE CASCADE,
    position INTEGER NOT NULL,
    itemId TEXT NOT NULL REFERENCES libraryItems ON DELETE CASCADE,
    qty TEXT NOT NULL,
    PRIMARY KEY (kitId, position)
  ) STRICT`,
  ...starterKits,
];
