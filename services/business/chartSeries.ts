import { figureOf, mergeGroups, type Group, type Widget } from '@waypost/domain/dashboards';
import { addDays, DAY_MS } from '@waypost/domain/days';
import { isDay } from '@waypost/domain/primitives';

const MOST_DAYS_FILLED = 1100;
const MOST_BARS = 12;

export interface Series {
  /** A null key stands for all the groups too small to have a bar of their own. */
  points: { key: string | null; value: number | null }[];
  isTimeline: boolean;
}

export function seriesOf({ type, agg }: Pick<Widget, 'type' | 'agg'>, groups: Group[]): Series {
  const pointOf = (group: Group) => ({ key: group.key, value: figureOf(agg, group) });
  const keyed = groups.filter(({ key }) => key !== '');
  if (keyed.length > 0 && keyed.every(({ key }) => isDay(key))) {
    const blank = groups.filter(({ key }) => key === '');
    return { points: [...withQuietDays(keyed), ...blank].map(pointOf), isTimeline: true };
  }
  if (type === 'line') {
    return {
      points: [...groups].sort((a, b) => Number(a.key) - Number(b.key) || 0).map(pointOf),
      isTimeline: false,
    };
  }

  const size = (group: Group) => Math.abs(figureOf(agg, group) ?? 0);
  const largestFirst = [...groups].sort((a, b) => size(b) - size(a));
  const rest = mergeGroups(largestFirst.slice(MOST_BARS).map((group) => ({ ...group, key: '' })));
  return {
    points: [
      ...largestFirst.slice(0, MOST_BARS).map(pointOf),
      ...rest.map((group) => ({ ...pointOf(group), key: null })),
    ],
    isTimeline: false,
  };
}

/** A day without submissions still takes its place, so that the axis runs evenly. */
function withQuietDays(groups: Group[]): Group[] {
  const first = groups[0]?.key ?? '';
  const length = (Date.parse(groups.at(-1)?.key ?? '') - Date.parse(first)) / DAY_MS;
  if (length > MOST_DAYS_FILLED) return groups;
  return mergeGroups([
    ...groups,
    ...Array.from({ length }, (_, index) => ({ key: addDays(first, index), count: 0, sum: 0 })),
  ]);
}
