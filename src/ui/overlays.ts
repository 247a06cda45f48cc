import { router } from 'expo-router';
import { makeAutoObservable, observableRef } from 'mobx';
import { createContext, useContext } from 'react';
import { LicenceRefusal } from '@/domain/licence';
import { common } from '@/i18n/common';
import type { Label } from '@/i18n/message';
import { describeFailure } from './failure';

export interface Question {
  title: Label;
  body?: Label;
  /** The verb on the button that agrees. Without one, the dialog only informs. */
  confirm?: Label;
  destructive?: boolean;
}

export interface Toast {
  text: Label;
  undo?: () => unknown;
}

const text = {
  failed: { en: 'Not done', fr: 'Action impossible' },
};

/** The one dialog and the one toast. The topmost host draws them, so they show above a sheet. */
export class Overlays {
  hosts: readonly string[] = [];
  dialog: (Question & { answer: (agreed: boolean) => void }) | null = null;
  shownToast: Toast | null = null;

  constructor() {
    makeAutoObservable(
      this,
      { hosts: observableRef, dialog: observableRef, shownToast: observableRef },
      { autoBind: true },
    );
  }

  ask(question: Question): Promise<boolean> {
    this.answer(false);
    return new Promise((answer) => {
      this.dialog = { ...question, answer };
    });
  }

  confirmDelete(title: Label, body?: Label): Promise<boolean> {
    return this.ask({ title, body, confirm: common.delete, destructive: true });
  }

  answer(agreed: boolean): void {
    this.dialog?.answer(agreed);
    this.dialog = null;
  }

  toast(toast: Toast | null): void {
    this.shownToast = toast;
  }

  /** Shows why something failed. A licence limit opens the paywall. */
  fail(error: unknown): void {
    if (error instanceof LicenceRefusal) router.navigate(`/licence?limit=${error.limit}`);
    else void this.ask({ title: text.failed, body: describeFailure(error) });
  }

  addHost(id: string): void {
    this.hosts = [...this.hosts, id];
  }

  removeHost(id: string): void {
    this.hosts = this.hosts.filter((host) => host !== id);
  }
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) throw new Error('useOverlays needs Boot above it');
  return overlays;
}
