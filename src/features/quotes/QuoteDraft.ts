import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { quoteTotals, type QuoteContent } from '@/domain/quote';
import { insertLine } from '@/domain/quoteEditing';
import type { QuoteLine } from '@/domain/quoteLine';
import type { Totals } from '@/domain/totals';

const SAVE_DELAY_MS = 300;

/** The quote being edited. It saves itself shortly after each change. */
export class QuoteDraft {
  content: QuoteContent;
  /** Why the last save failed. The changes stay here until one succeeds. */
  failure: unknown = null;
  private stored: QuoteContent;
  private saving: Promise<unknown> = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | undefined = undefined;
  private readonly save: (content: QuoteContent) => Promise<void>;

  constructor(content: QuoteContent, save: (content: QuoteContent) => Promise<void>) {
    this.content = this.stored = content;
    this.save = save;
    makeAutoObservable<QuoteDraft, 'stored' | 'saving' | 'timer' | 'save'>(
      this,
      {
        content: observableRef,
        failure: observableRef,
        stored: false,
        saving: false,
        timer: false,
        save: false,
      },
      { autoBind: true },
    );
  }

  get totals(): Totals {
    return quoteTotals(this.content);
  }

  /** Takes what another screen stored, unless there are changes of its own to keep. */
  follow(content: QuoteContent): void {
    if (this.content === this.stored && JSON.stringify(content) !== JSON.stringify(this.content))
      this.content = this.stored = content;
  }

  update(changes: Partial<QuoteContent>): void {
    this.content = { ...this.content, ...changes };
    clearTimeout(this.timer);
    this.timer = setTimeout(this.flushQuietly, SAVE_DELAY_MS);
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

  /** Resolves once every change is stored. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    const flushed = this.saving.then(async () => {
      const { content } = this;
      if (content !== this.stored) await this.save(content);
      this.stored = content;
    });
    this.saving = flushed
      .then(
        () => null,
        (error: unknown) => error,
      )
      .then((failure) => runInAction(() => (this.failure = failure)));
    return flushed;
  }

  /** For when no one waits on the save: a failure shows through `failure`. */
  flushQuietly(): void {
    this.flush().catch(() => undefined);
  }
}
