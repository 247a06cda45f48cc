import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import {
  newGroup,
  type EquipmentSet,
  type IndoorSlot,
  type OutdoorGroup,
} from '@/domain/equipmentSet';

function replaced<Item>(items: readonly Item[], rank: number, item: Item | null): Item[] {
  return [...items.slice(0, rank), ...(item ? [item] : []), ...items.slice(rank + 1)];
}

/** The set being chosen. A change shows once it is stored, so one that the licence refuses never does. */
export class SetDraft {
  set: EquipmentSet;
  private readonly save: (set: EquipmentSet) => Promise<void>;

  constructor(set: EquipmentSet, save: (set: EquipmentSet) => Promise<void>) {
    this.set = set;
    this.save = save;
    makeAutoObservable<SetDraft, 'save'>(
      this,
      { set: observableRef, save: false },
      { autoBind: true },
    );
  }

  async change(set: EquipmentSet): Promise<void> {
    await this.save(set);
    runInAction(() => (this.set = set));
  }

  /** Null removes the group, and a rank past the last adds one. */
  putGroup(rank: number, group: OutdoorGroup | null): Promise<void> {
    return this.change({ ...this.set, groups: replaced(this.set.groups, rank, group) });
  }

  putOutdoor(rank: number, outdoorId: string): Promise<void> {
    return this.putGroup(rank, newGroup(outdoorId, this.set.groups[rank]?.indoor));
  }

  async putSlot(rank: number, slot: number, indoor: IndoorSlot | null): Promise<void> {
    const group = this.set.groups[rank];
    if (!group) return;
    const confirmed = group.confirmed && group.indoor[slot]?.modelId === indoor?.modelId;
    await this.putGroup(rank, {
      ...group,
      confirmed,
      indoor: replaced(group.indoor, slot, indoor && { ...group.indoor[slot], ...indoor }),
    });
  }
}
