import type { Message } from '@/i18n/message';

/** A rule says no. The reason is shown to the user as it stands, so it says why and what next. */
export class Refusal extends Error {
  readonly reason: Message;

  constructor(reason: Message) {
    super(reason.en);
    this.reason = reason;
  }
}
