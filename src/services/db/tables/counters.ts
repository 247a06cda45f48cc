export interface CounterTables {
  /** The next number of each series in each year. A missing row means 1. */
  counters: { series: string; year: number; next: number; used: 0 | 1 };
}

export const countersSchema = [
  `CREATE TABLE counters (
    series TEXT NOT NULL,
    year INTEGER NOT NULL,
    next INTEGER NOT NULL,
    used INTEGER NOT NULL,
    PRIMARY KEY (series, year)
  ) STRICT`,
];
