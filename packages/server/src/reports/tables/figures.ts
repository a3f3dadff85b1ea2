import {
  demandOf,
  type Policy,
  type ReportRow,
  type StockFigures,
  stockFigures,
} from '@mbi/domain/src/reports';

/** A row's cells. The figures are worked out when read, since few of 100,000 rows are ever sent. */
export class FigureCells implements ReportRow {
  historyDays = 0;
  unitsSold = 0;
  sumOfSquares = 0;
  abc: ReportRow['abc'] = undefined;
  status: ReportRow['status'] = undefined;

  constructor(
    readonly quantity: number,
    private readonly policy: Policy,
  ) {}

  /** Null with too little history. */
  get figures(): StockFigures | null {
    const { historyDays: days, unitsSold: units, sumOfSquares } = this;
    const demand = demandOf({ days, units, sumOfSquares });
    return demand && stockFigures(this.quantity, demand, this.policy);
  }

  get dailyDemand(): number | null {
    return this.figures?.dailyDemand ?? null;
  }

  get deviation(): number | null {
    return this.figures?.deviation ?? null;
  }

  get daysOfCover(): number | null {
    return this.figures?.daysOfCover ?? null;
  }

  get safetyStock(): number | null {
    return this.figures?.safetyStock ?? null;
  }

  get reorderPoint(): number | null {
    return this.figures?.reorderPoint ?? null;
  }

  get note(): string | null {
    if (!this.figures) return 'Too little history';
    return this.unitsSold === 0 ? 'No sales' : null;
  }
}
