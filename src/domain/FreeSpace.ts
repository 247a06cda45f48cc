import { distance, type Box, type Point } from './geometry';

const CELL_PX = 5;
/** Cells across: further than a view ever reaches. */
const ROW = 1 << 12;
const NO_ONE = -1;

/** What is already drawn on a surface, on a coarse grid, so that labels can keep clear of it. */
export class FreeSpace {
  private readonly owners = new Map<number, number>();

  /** Its owner's label may still cover it. */
  takeLine(from: Point, to: Point, owner: number): void {
    const steps = Math.ceil(distance(from, to) / (2 * CELL_PX));
    for (let step = 1; step < steps; step++) {
      const x = from.x + ((to.x - from.x) * step) / steps;
      const y = from.y + ((to.y - from.y) * step) / steps;
      this.owners.set(Math.floor(y / CELL_PX) * ROW + Math.floor(x / CELL_PX), owner);
    }
  }

  take(box: Box): void {
    this.everyCell(box, (cell) => Boolean(this.owners.set(cell, NO_ONE)));
  }

  isFree(box: Box, owner?: number): boolean {
    return this.everyCell(box, (cell) => (this.owners.get(cell) ?? owner) === owner);
  }

  private everyCell({ x, y, width, height }: Box, test: (cell: number) => boolean): boolean {
    for (let row = Math.floor(y / CELL_PX); row * CELL_PX < y + height; row++)
      for (let column = Math.floor(x / CELL_PX); column * CELL_PX < x + width; column++)
        if (!test(row * ROW + column)) return false;
    return true;
  }
}
