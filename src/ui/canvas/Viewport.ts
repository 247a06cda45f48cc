import { makeAutoObservable, observableRef } from 'mobx';
import type { Box, Point } from '@/domain/geometry';

const ZOOM_RANGE = { out: 4, in: 16 };

/** What fitting shows, and the pixels to leave free around it. */
type Content = Box & { side?: number; bottom?: number };

/** A point of the drawing shows at point × zoom + offset. */
export class Viewport {
  width = 0;
  height = 0;
  zoom = 1;
  /** The zoom that lines and labels were laid out for. It lags during a pinch, which only stretches them. */
  drawnZoom = 1;
  offset: Point = { x: 0, y: 0 };
  private drawnOffset = this.offset;
  private fitted = 1;
  private readonly content: () => Content;

  constructor(content: () => Content) {
    this.content = content;
    makeAutoObservable<Viewport, 'drawnOffset' | 'fitted' | 'content'>(
      this,
      {
        offset: observableRef,
        drawnOffset: observableRef,
        fitted: false,
        content: false,
      },
      { autoBind: true },
    );
  }

  toDrawing({ x, y }: Point): Point {
    return { x: (x - this.offset.x) / this.zoom, y: (y - this.offset.y) / this.zoom };
  }

  laidOut({ x, y }: Point): Point {
    return { x: x * this.drawnZoom, y: y * this.drawnZoom };
  }

  /** Only a new width fits the content again: a keyboard or a notice must not move the drawing. */
  resize(width: number, height: number): void {
    if (width === 0 || height === 0) return;
    const turned = width !== this.width;
    this.width = width;
    this.height = height;
    if (turned) this.fit();
  }

  fit(): void {
    const box = this.content();
    const { side = 0, bottom = side } = box;
    this.zoom = this.fitted = Math.min(
      Math.max(1, this.width - 2 * side) / box.width,
      Math.max(1, this.height - side - bottom) / box.height,
    );
    this.centre({
      x: box.x + box.width / 2,
      y: box.y + box.height / 2 + (bottom - side) / 2 / this.zoom,
    });
  }

  centre({ x, y }: Point): void {
    this.offset = { x: this.width / 2 - x * this.zoom, y: this.height / 2 - y * this.zoom };
    this.settle();
  }

  /** Brings what is under `from` to `to`, zoomed by `factor`. */
  move(from: Point, to: Point, factor = 1): void {
    const held = this.toDrawing(from);
    this.zoom = Math.min(
      this.fitted * ZOOM_RANGE.in,
      Math.max(this.fitted / ZOOM_RANGE.out, this.zoom * factor),
    );
    this.offset = { x: to.x - held.x * this.zoom, y: to.y - held.y * this.zoom };
  }

  settle(): void {
    this.drawnZoom = this.zoom;
    this.drawnOffset = this.offset;
  }

  /** What is in sight, in laid-out pixels. It lags during a pan. */
  get frame(): Box {
    const { drawnOffset, width, height } = this;
    return { x: -drawnOffset.x, y: -drawnOffset.y, width, height };
  }

  zoomBy(factor: number): void {
    const middle = { x: this.width / 2, y: this.height / 2 };
    this.move(middle, middle, factor);
    this.settle();
  }
}
