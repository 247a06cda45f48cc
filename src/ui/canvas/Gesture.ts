import { between, distance, type Point } from '@/domain/geometry';
import type { Viewport } from './Viewport';

/** A finger that has moved less is still tapping. */
const SLOP_PX = 8;

export interface Drag {
  move(point: Point): void;
  /** Null when a second finger, or the system, took the gesture away. */
  end(point: Point | null): void;
}

/** Its points are the drawing's. */
export interface Tool {
  tap?(point: Point): void;
  /** Null leaves the finger to pan. */
  grab?(point: Point): Drag | null;
}

type State =
  | { is: 'idle' }
  | { is: 'pointing' | 'panning'; at: Point }
  | { is: 'dragging'; at: Point; drag: Drag }
  | { is: 'pinching'; at: Point; span: number };

/** Turns the fingers on a surface into taps, drags, pans and pinches. */
export class Gesture {
  private state: State = { is: 'idle' };

  /** Call it whenever a finger lands, moves or lifts, with those that are down. */
  touch(viewport: Viewport, tool: Tool, [first, second]: Point[]): void {
    const { state } = this;
    if (!first) return;
    if (second) {
      const [at, span] = [between(first, second), Math.max(1, distance(first, second))];
      if (state.is === 'dragging') state.drag.end(null);
      if (state.is === 'pinching') viewport.move(state.at, at, span / state.span);
      this.state = { is: 'pinching', at, span };
    } else if (state.is === 'idle') this.state = { is: 'pointing', at: first };
    else if (state.is === 'pinching') this.state = { is: 'panning', at: first };
    else if (state.is === 'pointing') {
      if (distance(state.at, first) < SLOP_PX) return;
      const drag = tool.grab?.(viewport.toDrawing(state.at));
      this.state = drag ? { is: 'dragging', at: state.at, drag } : { is: 'panning', at: state.at };
      this.touch(viewport, tool, [first]);
    } else {
      if (state.is === 'dragging') state.drag.move(viewport.toDrawing(first));
      else viewport.move(state.at, first);
      this.state = { ...state, at: first };
    }
  }

  release(viewport: Viewport, tool: Tool, completed: boolean): void {
    const { state } = this;
    this.state = { is: 'idle' };
    viewport.settle();
    if (state.is === 'pointing' && completed) tool.tap?.(viewport.toDrawing(state.at));
    if (state.is === 'dragging') state.drag.end(completed ? viewport.toDrawing(state.at) : null);
  }
}
