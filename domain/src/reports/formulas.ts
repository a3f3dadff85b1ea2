import { probit } from 'simple-statistics';

import { type Shortage, shortageOf } from '../shortage';

/** With fewer days than this, a mean and a deviation say more about chance than about demand. */
export const MIN_HISTORY_DAYS = 14;
export const ABC_SHARES = { A: 0.8, B: 0.95 } as const;

type AbcClass = 'A' | 'B' | 'C';

/** Daily sales in brief. A day without sales adds to `days` and to nothing else. */
interface SalesHistory {
  days: number;
  units: number;
  sumOfSquares: number;
}

/** Units a day. */
interface Demand {
  mean: number;
  deviation: number;
}

interface Policy {
  z: number;
  leadTimeDays: number;
}

export interface StockFigures {
  dailyDemand: number;
  deviation: number;
  /** Null while nothing sells, since the stock then lasts for ever. */
  daysOfCover: number | null;
  safetyStock: number;
  reorderPoint: number;
}

export function policyOf(company: { serviceLevel: number; leadTimeDays: number }): Policy {
  return { z: probit(company.serviceLevel), leadTimeDays: company.leadTimeDays };
}

/** The mean and the sample standard deviation, or null with too little history. */
export function demandOf({ days, units, sumOfSquares }: SalesHistory): Demand | null {
  if (days < MIN_HISTORY_DAYS) return null;
  const variance = (sumOfSquares - (units * units) / days) / (days - 1);
  return { mean: units / days, deviation: Math.sqrt(Math.max(0, variance)) };
}

// Without it, 1/49 a day for 49 days is just under 1, and a stock of 1 would not count as low.
const rounded = (figure: number): number => Math.round(figure * 10_000) / 10_000;

export function stockFigures(
  quantity: number,
  { mean, deviation }: Demand,
  { z, leadTimeDays }: Policy,
): StockFigures {
  const safetyStock = z * deviation * Math.sqrt(leadTimeDays);
  return {
    dailyDemand: rounded(mean),
    deviation: rounded(deviation),
    daysOfCover: mean > 0 ? rounded(quantity / mean) : null,
    safetyStock: rounded(safetyStock),
    reorderPoint: rounded(mean * leadTimeDays + safetyStock),
  };
}

/** An item in a branch that carries it, or in the whole company. */
export interface Stock {
  quantity: number;
  /** Null with too little history. */
  figures: StockFigures | null;
  minimum?: number;
}

export function shortageIn({ quantity, minimum, figures }: Stock): Shortage | null {
  return shortageOf({ quantity, minimum, reorderPoint: figures?.reorderPoint, isCarried: true });
}

/**
 * Best sellers are A until they make up 80% of the units sold, then B until 95%. The item that
 * crosses a line is in the higher class, and so is any that sold as much as it did.
 */
export function abcClassifier(unitsSold: readonly number[]): (units: number) => AbcClass {
  const bestFirst = Float64Array.from(unitsSold).sort().reverse();
  const total = bestFirst.reduce((sum, units) => sum + units, 0);
  const leastWithin = (share: number): number => {
    let sum = 0;
    return bestFirst.find(units => (sum += units) / total >= share) ?? Infinity;
  };
  const leastOfA = leastWithin(ABC_SHARES.A);
  const leastOfB = leastWithin(ABC_SHARES.B);
  return units => {
    if (units >= leastOfA) return 'A';
    return units >= leastOfB ? 'B' : 'C';
  };
}
