export interface DatedItem {
  id: string;
  started_at: string;
}

interface DayRow<Item> {
  type: 'row';
  key: string;
  item: Item;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type DayEntry<Item> = DayRow<Item> | { type: 'title'; key: string; date: string };

/** Inserts a title before each local day of `items`, which must be sorted by `started_at`. */
export function buildDayEntries<Item extends DatedItem>(items: Item[]): DayEntry<Item>[] {
  const days = items.map((item) => new Date(item.started_at).toDateString());

  return items.flatMap((item, index): DayEntry<Item>[] => {
    const day = days[index];
    const row: DayRow<Item> = {
      type: 'row',
      key: item.id,
      item,
      isFirstOfDay: day !== days[index - 1],
      isLastOfDay: day !== days[index + 1],
    };
    return row.isFirstOfDay
      ? [{ type: 'title', key: `title ${day}`, date: item.started_at }, row]
      : [row];
  });
}
