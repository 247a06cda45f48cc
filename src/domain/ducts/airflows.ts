import type { DuctNetwork, DuctNode } from './network';

/** A room's load is split between its grilles. A grille with no room weighs as much as the mean one. */
function weightsOf(grilles: readonly DuctNode[]): number[] {
  const counts = new Map<string, number>();
  for (const { room } of grilles) if (room) counts.set(room.id, (counts.get(room.id) ?? 0) + 1);
  const loads = grilles.map(({ room }) => (room ? room.loadW / (counts.get(room.id) ?? 1) : 0));
  const known = loads.filter((load) => load > 0);
  const mean = known.length > 0 ? known.reduce((a, b) => a + b) / known.length : 1;
  return loads.map((load) => (load > 0 ? load : mean));
}

/**
 * Each grille's airflow by its id. Those with none typed share what is left, in whole m³/h: of the
 * unit's airflow for supply, and of the supply for return.
 */
export function grilleAirflows({ nodes, unit }: DuctNetwork): Map<number, number> {
  const airflows = new Map<number, number>();
  let total = unit.airflowM3h ?? 0;
  for (const side of ['supply', 'return']) {
    const grilles = nodes.filter(({ kind }) => kind === side);
    const typed = grilles.reduce((sum, { airflowM3h }) => sum + (airflowM3h ?? 0), 0);
    const sharing = grilles.filter(({ airflowM3h }) => airflowM3h === null);
    const weights = weightsOf(sharing);
    let weightLeft = weights.reduce((a, b) => a + b, 0);
    let left = Math.max(0, total - typed);
    total = sharing.length > 0 ? typed + left : typed;

    for (const { id, airflowM3h } of grilles) if (airflowM3h !== null) airflows.set(id, airflowM3h);
    sharing.forEach(({ id }, rank) => {
      const weight = weights[rank] ?? 0;
      const share =
        rank === sharing.length - 1
          ? left
          : Math.min(left, Math.round((left * weight) / weightLeft));
      airflows.set(id, share);
      left -= share;
      weightLeft -= weight;
    });
  }
  return airflows;
}
