import { computed, makeObservable } from 'mobx';
import type { Analysis } from '@/domain/ducts/analysis';
import { placeLabels, type DuctLabel } from '@/domain/ducts/labels';
import type { DuctNetwork } from '@/domain/ducts/network';
import { distance, holds, type Point } from '@/domain/geometry';
import type { Language } from '@/i18n/message';
import type { Viewport } from '@/ui/canvas/Viewport';

/** Sections shorter than this on screen leave no room for the nodes' marks. */
const MARKS_PX = 36;

interface Subject {
  readonly network: DuctNetwork;
  readonly analysis: Analysis;
  readonly viewport: Viewport;
}

/** Where a network's parts stand at the present zoom. */
export class DrawingLayout {
  private readonly subject: Subject;
  private readonly language: Language;

  constructor(subject: Subject, language: Language) {
    this.subject = subject;
    this.language = language;
    makeObservable(this, { places: computed, crowded: computed, labels: computed });
  }

  /** By node id. */
  get places(): Map<number, Point> {
    const { network, viewport } = this.subject;
    return new Map(network.nodes.map((node) => [node.id, viewport.laidOut(node)]));
  }

  /** Seen from too far for marks and labels. */
  get crowded(): boolean {
    const { places } = this;
    const { sections } = this.subject.network;
    const short = sections.filter(({ fromId, toId }) => {
      const [from, to] = [places.get(fromId), places.get(toId)];
      return from && to && distance(from, to) < MARKS_PX;
    });
    return short.length > Math.max(2, sections.length / 2);
  }

  get labels(): DuctLabel[] {
    if (this.crowded) return [];
    const { places, language } = this;
    const { network, analysis, viewport } = this.subject;
    return placeLabels(network, analysis, { places, frame: viewport.frame, language });
  }

  labelAt(point: Point): DuctLabel | undefined {
    const at = this.subject.viewport.laidOut(point);
    return this.labels.find((label) => holds(label, at));
  }
}
