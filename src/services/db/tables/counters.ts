export interface CounterTables {
  /** The next number of each series in each year. A missing row means 1. */
  counters: { series: string; year: number; next: number; used: 0 | 1 };
  /** Invoice numbers that another device issued after the backup that was restored here. */
  numberJumps: { year: number; first: number; last: number; recordedAt: string };
}

export const countersSchema = [
  `CREATE TABLE counters (
    series TEXT NOT NULL,
    year INTEGER NOT NULL,
    next INTEGER NOT NULL,
    used INTEGER NOT NULL,
    PRIMARY KEY (series, year)
  ) STRICT`,
  `CREATE TABLE numberJumps (
    year INTEGER NOT NULL,
    first INTEGER NOT NULL,
    last INTEGER NOT NULL,
    recordedAt TEXT NOT NULL
  ) STRICT`,
];
