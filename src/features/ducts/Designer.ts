import { action, actionBound, computed, makeObservable, observable, observableRef } from 'mobx';
import { analyse, type Analysis, type Target } from '@/domain/ducts/analysis';
import {
  inLineWith,
  link,
  neighboursOf,
  nodeAt,
  place,
  remove,
  sectionAt,
  split,
  withNode,
} from '@/domain/ducts/editing';
import {
  extentOf,
  isGrille,
  type DuctNetwork,
  type DuctNode,
  type NodeKind,
  type ServedRoom,
} from '@/domain/ducts/network';
import { between, distance, type Point } from '@/domain/geometry';
import type { Language } from '@/i18n/message';
import type { Drag, Tool } from '@/ui/canvas/Gesture';
import { Viewport } from '@/ui/canvas/Viewport';
import { Draft } from '@/ui/Draft';
import { DrawingLayout } from './DrawingLayout';

const REACH_PX = { node: 24, section: 18, inLine: 10 };
/** The bottom ones clear the zoom buttons, and on a grid a grille's label. */
const MARGIN_PX = { grid: { side: 36, bottom: 112 }, plan: { side: 4, bottom: 56 } };
const MAX_UNDO = 200;

export type ToolName = 'select' | NodeKind | 'link' | 'scale';
export type Panel = Target['type'] | 'unit' | 'problems' | 'scale' | 'plan' | 'parts';

/** The network being drawn, and what a finger does to it. One gesture or one sheet is one undo. */
export class Designer extends Draft<DuctNetwork> implements Tool {
  readonly viewport = new Viewport(() => ({
    ...extentOf(this.content),
    ...(this.content.plan ? MARGIN_PX.plan : MARGIN_PX.grid),
  }));
  tool: ToolName;
  selected: Target | null = null;
  /** Empty for a grille with no room. */
  pickedRoomId: string | null = null;
  panel: Panel | null = null;
  /** The ends of a section being pulled, or of a length being measured. */
  guide: readonly Point[] = [];
  /** The network as a drag would leave it. */
  preview: DuctNetwork | null = null;
  past: readonly DuctNetwork[] = [];
  future: readonly DuctNetwork[] = [];
  readonly rooms: readonly ServedRoom[];
  readonly layout: DrawingLayout;
  private changedInPanel = false;

  constructor(
    { network, rooms }: { network: DuctNetwork; rooms: readonly ServedRoom[] },
    language: Language,
    save: (network: DuctNetwork) => Promise<void>,
  ) {
    super(network, save);
    this.rooms = rooms;
    this.layout = new DrawingLayout(this, language);
    this.tool = network.nodes.length > 0 ? 'select' : network.pointsPerMetre ? 'unit' : 'scale';
    makeObservable(this, {
      tool: observable,
      panel: observable,
      selected: observableRef,
      pickedRoomId: observable,
      guide: observableRef,
      preview: observableRef,
      past: observableRef,
      future: observableRef,
      analysis: computed,
      serve: actionBound,
      change: actionBound,
      undo: actionBound,
      redo: actionBound,
      choose: actionBound,
      open: actionBound,
      close: actionBound,
      show: actionBound,
      add: actionBound,
      removeSelected: actionBound,
      setScale: actionBound,
      tap: actionBound,
    });
  }

  get network(): DuctNetwork {
    return this.preview ?? this.content;
  }

  get analysis(): Analysis {
    return analyse(this.network);
  }

  /** The room of the next supply grille: the one picked for it, else the first that has none. */
  get room(): ServedRoom | null {
    const { pickedRoomId, content } = this;
    const isNext = ({ id }: ServedRoom): boolean =>
      pickedRoomId === null
        ? !content.nodes.some(({ kind, room }) => kind === 'supply' && room?.id === id)
        : id === pickedRoomId;
    return this.rooms.find(isNext) ?? null;
  }

  serve(roomId: string): void {
    this.pickedRoomId = roomId;
  }

  change(network: DuctNetwork): void {
    if (JSON.stringify(network) === JSON.stringify(this.content)) return;
    if (!this.changedInPanel) this.past = [...this.past.slice(-MAX_UNDO), this.content];
    this.changedInPanel = this.panel !== null;
    this.future = [];
    this.set(network);
  }

  undo(): void {
    const last = this.past.at(-1);
    if (!last) return;
    this.past = this.past.slice(0, -1);
    this.future = [this.content, ...this.future];
    this.set(last);
  }

  redo(): void {
    const [next, ...later] = this.future;
    if (!next) return;
    this.past = [...this.past, this.content];
    this.future = later;
    this.set(next);
  }

  choose(tool: ToolName): void {
    this.tool = tool;
    this.guide = [];
    if (tool === 'link') this.selected = null;
    // A return duct leaves from the unit, not from the supply junction that was last placed.
    if (tool === 'return' && this.node(0)) this.selected = { type: 'node', id: 0 };
  }

  open(panel: Panel | null, selected = this.selected): void {
    this.panel = panel;
    this.selected = selected;
    this.changedInPanel = false;
  }

  close(): void {
    this.guide = [];
    this.open(null);
  }

  /** Brings a section or a node into view, and opens it. */
  show(target: Target): void {
    const section = this.content.sections.find(
      ({ id }) => target.type === 'section' && id === target.id,
    );
    const [from, to = from] = (section ? [section.fromId, section.toId] : [target.id]).flatMap(
      (id) => this.node(id) ?? [],
    );
    if (from && to) this.viewport.centre(between(from, to));
    this.open(target.type, target);
  }

  removeSelected(): void {
    this.close();
    if (this.selected) this.change(remove(this.content, this.selected));
    this.selected = null;
  }

  setScale(lengthM: number): void {
    const [from, to] = this.guide;
    if (from && to) this.change({ ...this.content, pointsPerMetre: distance(from, to) / lengthM });
    this.close();
    this.choose(this.node(0) ? 'select' : 'unit');
  }

  /** Places a node, joined to the selected one. A grille leaves the selection where it is, for the next grille. */
  add(kind: NodeKind, point: Point, from = this.anchor() ?? this.node(0)): void {
    const start = kind === 'unit' ? undefined : from;
    const [placed, id] = place(this.content, kind, this.inLine(start ? [start] : [], point));
    const network = kind === 'supply' ? withNode(placed, id, { room: this.room }) : placed;
    this.change(start ? link(network, start.id, id) : network);
    if (kind === 'supply') this.pickedRoomId = null;
    if (kind === 'unit' || kind === 'junction') this.selected = { type: 'node', id };
    if (kind === 'unit') this.tool = 'supply';
  }

  tap(point: Point): void {
    const { tool, content } = this;
    const node = this.nodeNear(point);
    const section = sectionAt(content, point, REACH_PX.section / this.viewport.zoom);
    if (tool === 'scale') {
      const [first] = this.guide;
      if (first && distance(first, point) * this.viewport.zoom < REACH_PX.node) return;
      this.guide = [...this.guide, point];
      if (first) this.open('scale');
    } else if (node && tool === 'link') {
      const from = this.anchor();
      if (from) this.change(link(content, from.id, node.id));
      this.selected = from ? null : { type: 'node', id: node.id };
    } else if (node) {
      this.open(tool === 'select' || isGrille(node) ? 'node' : null, { type: 'node', id: node.id });
    } else if (tool === 'select' || tool === 'link') {
      const target: Target | undefined = section
        ? { type: 'section', id: section.id }
        : this.layout.labelAt(point);
      this.open(target?.type ?? null, target ?? null);
    } else if (tool === 'junction' && section) {
      const [network, id] = split(content, section, point);
      this.change(network);
      this.selected = { type: 'node', id };
    } else this.add(tool, point);
  }

  grab(start: Point): Drag | null {
    const node = this.tool === 'scale' ? undefined : this.nodeNear(start);
    if (!node) return null;
    const linking = this.tool === 'link';
    const neighbours = neighboursOf(this.content, node.id);
    return {
      move: action((point: Point) => {
        const to = { x: node.x + point.x - start.x, y: node.y + point.y - start.y };
        if (linking) this.guide = [node, point];
        else this.preview = withNode(this.content, node.id, this.inLine(neighbours, to));
      }),
      end: action((point: Point | null) => {
        const moved = this.preview;
        const other = linking && point && this.nodeNear(point);
        this.preview = null;
        this.guide = [];
        if (other) this.change(link(this.content, node.id, other.id));
        if (point && moved) this.change(moved);
      }),
    };
  }

  node(id: number): DuctNode | undefined {
    return this.content.nodes.find((node) => node.id === id);
  }

  /** The selected node, unless a placing tool would chain from a grille. */
  private anchor(): DuctNode | undefined {
    const node = this.selected?.type === 'node' ? this.node(this.selected.id) : undefined;
    return node && isGrille(node) && this.tool !== 'link' ? undefined : node;
  }

  private inLine(others: readonly Point[], point: Point): Point {
    return inLineWith(others, point, REACH_PX.inLine / this.viewport.zoom);
  }

  private nodeNear(point: Point): DuctNode | undefined {
    return nodeAt(this.content, point, REACH_PX.node / this.viewport.zoom);
  }
}
