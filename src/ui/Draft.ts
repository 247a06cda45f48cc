import { actionBound, makeObservable, observableRef, runInAction } from 'mobx';

const SAVE_DELAY_MS = 300;

/** An immutable value being edited. It saves itself shortly after each change. */
export class Draft<Content> {
  content: Content;
  /** Why the last save failed. The changes stay here until one succeeds. */
  failure: unknown = null;
  private stored: Content;
  private saving: Promise<unknown> = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | undefined = undefined;
  private readonly save: (content: Content) => Promise<void>;

  constructor(content: Content, save: (content: Content) => Promise<void>) {
    this.content = this.stored = content;
    this.save = save;
    makeObservable(this, {
      content: observableRef,
      failure: observableRef,
      follow: actionBound,
      set: actionBound,
      flush: actionBound,
      flushQuietly: actionBound,
    });
  }

  /** Takes what another screen stored, unless there are changes of its own to keep. */
  follow(content: Content): void {
    if (this.content === this.stored && JSON.stringify(content) !== JSON.stringify(this.content))
      this.content = this.stored = content;
  }

  set(content: Content): void {
    this.content = content;
    clearTimeout(this.timer);
    this.timer = setTimeout(this.flushQuietly, SAVE_DELAY_MS);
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
