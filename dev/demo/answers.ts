import type { Answers } from '@waypost/domain/answers';
import type { Day } from '@waypost/domain/days';
import type { Random } from '../random';

interface Recipe {
  appId: string;
  formId: string;
  /** The chance that one person fills it in on one day. */
  frequency: number;
  answers(random: Random, day: Day): Answers;
}

const NEAR_MISSES = [
  ['Coupler dropped from the third lift', 'Falling object'],
  ['Dumper reversed without a banksman', 'Moving vehicle'],
  ['Trailing cable across the stairs', 'Slip or trip'],
  ['Ladder not tied at the loading bay', 'Work at height'],
  ['Sling slipped while lifting rebar', 'Lifting operation'],
] as const;

export const RECIPES: Recipe[] = [
  {
    appId: 'pump-stations',
    formId: 'pump-inspection',
    frequency: 0.8,
    answers({ between, chance, pick }, day): Answers {
      const usual = {
        asset: `PUMP-${between(1, 14)}`,
        inspectedOn: day,
        checks: ['Seals', 'Bearings', 'Valves', 'Alarm'].filter(() => chance(0.7)),
      };
      if (chance(0.08)) {
        const leakDetails = pick([
          'Shaft seal, dripping steadily',
          'Outlet flange',
          'Casing drain plug',
        ]);
        return {
          ...usual,
          condition: 'Failed',
          pressure: between(4, 25) / 10,
          leak: true,
          leakDetails,
        };
      }
      const notes = chance(0.2)
        ? pick([
            'Greased the bearings.',
            'Slight vibration at start-up.',
            'Cleared the inlet screen.',
          ])
        : '';
      return {
        ...usual,
        condition: chance(0.25) ? 'Worn' : 'Good',
        pressure: between(48, 72) / 10,
        notes,
      };
    },
  },
  {
    appId: 'pump-stations',
    formId: 'injury-report',
    frequency: 0.02,
    answers: ({ pick }) => ({
      summary: pick(['Grazed a knuckle on a valve wheel', 'Slipped on the wet well steps']),
      severity: 'First aid',
    }),
  },
  {
    appId: 'site-safety',
    formId: 'scaffold-check',
    frequency: 0.5,
    answers({ between, chance, pick }): Answers {
      const usual = { tag: `SC-${between(1, 8)}`, lifts: between(2, 7) };
      if (chance(0.8)) return { ...usual, verdict: 'Safe' };
      const defects = [pick(['Guardrails', 'Toe boards', 'Ties', 'Ladder'])];
      return {
        ...usual,
        defects,
        verdict: chance(0.7) ? 'Restricted' : 'Do not use',
        action: 'Tag pulled and access barred.',
      };
    },
  },
  {
    appId: 'site-safety',
    formId: 'near-miss',
    frequency: 0.12,
    answers({ pick }) {
      const [summary, hazard] = pick(NEAR_MISSES);
      return { summary, hazard };
    },
  },
  {
    appId: 'cold-chain',
    formId: 'trailer-check',
    frequency: 0.6,
    answers: ({ between, chance, pick }) => ({
      trailer: `TR-${between(201, 212)}`,
      load: pick(['Ice cream', 'Seafood', 'Vegetables', 'Ready meals']),
      temperature: between(-240, -145) / 10,
      reason: 'Doors left open while waiting for a bay.',
      pallets: between(12, 26),
      sealed: chance(0.95),
    }),
  },
];
