import type { CoursePack, Item, ItemKind, Question, TestCase, Unit } from './types';

export const XP_BY_KIND: Record<ItemKind, number> = {
  lesson: 10,
  exercise: 15,
  quiz: 30,
  challenge: 50,
};

/** A course pack with look-ups by id. */
export interface Course {
  contentVersion: number;
  units: Unit[];
  items: Item[];
  findItem(itemId: string): Item | undefined;
  /** Throws when `itemId` is unknown or is not of `kind`. */
  getItem<Kind extends ItemKind>(itemId: string, kind: Kind): Extract<Item, { kind: Kind }>;
  getUnit(unitId: string): Unit;
  getUnitItems(unitId: string): Item[];
  getQuestions(itemId: string): Question[];
  getTestCases(itemId: string): TestCase[];
}

export function indexCourse(pack: CoursePack): Course {
  const itemsById = new Map(pack.items.map(item => [item.id, item]));
  return {
    contentVersion: pack.contentVersion,
    units: pack.units,
    items: pack.items,
    findItem: itemId => itemsById.get(itemId),
    getItem<Kind extends ItemKind>(itemId: string, kind: Kind) {
      const item = itemsById.get(itemId);
      if (item?.kind !== kind) throw new Error(`No ${kind} has itemId "${itemId}".`);
      return item as Extract<Item, { kind: Kind }>;
    },
    getUnit(unitId) {
      const unit = pack.units.find(candidate => candidate.id === unitId);
      if (!unit) throw new Error(`No unit has unitId "${unitId}".`);
      return unit;
    },
    getUnitItems: unitId => pack.items.filter(item => item.unitId === unitId),
    getQuestions: itemId => pack.questions.filter(question => question.itemId === itemId),
    getTestCases: itemId => pack.testCases.filter(testCase => testCase.itemId === itemId),
  };
}
