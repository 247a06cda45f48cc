import { actionBound, computed, makeObservable } from 'mobx';
import { quoteTotals, type QuoteContent } from '@/domain/quote';
import { insertLine } from '@/domain/quoteEditing';
import type { QuoteLine } from '@/domain/quoteLine';
import type { Totals } from '@/domain/totals';
import { Draft } from '@/ui/Draft';

/** The quote being edited. */
export class QuoteDraft extends Draft<QuoteContent> {
  constructor(content: QuoteContent, save: (content: QuoteContent) => Promise<void>) {
    super(content, save);
    makeObservable(this, {
      totals: computed,
      update: actionBound,
      add: actionBound,
      replace: actionBound,
      move: actionBound,
    });
  }

  get totals(): Totals {
    return quoteTotals(this.content);
  }

  update(changes: Partial<QuoteContent>): void {
    this.set({ ...this.content, ...changes });
  }

  add(line: QuoteLine, index = this.content.lines.length): void {
    this.update({ lines: insertLine(this.content.lines, index, line) });
  }

  replace(line: QuoteLine): void {
    this.update({ lines: this.content.lines.map((each) => (each.id === line.id ? line : each)) });
  }

  /** Returns the place that the line had. */
  remove(id: string): number {
    const index = this.content.lines.findIndex((line) => line.id === id);
    this.update({ lines: this.content.lines.filter((line) => line.id !== id) });
    return index;
  }

  move(line: QuoteLine, by: 1 | -1): void {
    this.add(line, Math.max(0, this.remove(line.id) + by));
  }
}
