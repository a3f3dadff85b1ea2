import type { SignedSession } from '@mbi/client';
import type { CompanySummary } from '@mbi/domain';

import { CompanyApi } from '../api/companyApi';
import { membershipOf } from '../company/checkSteps';
import { TaskQueue } from '../storage/taskQueue';
import type { Contact, ServerClock } from '../time/serverClock';
import type { KnownCompany, Profile } from './accountState';
import type { Replicas } from './replicas';

/** It holds for as long as the contact lasts and the company stays listed as it was. */
interface Answer {
  contact: Contact | null;
  status: KnownCompany['status'];
  isInStep: boolean;
}

/** Asks the server about the companies that are not loaded, and so run no sync loop of their own. */
export class ClosedCompanies {
  private readonly answers = new Map<string, Answer>();
  private readonly tasks = new TaskQueue();

  constructor(
    private readonly replicas: Replicas,
    private readonly session: SignedSession,
    private readonly serverClock: ServerClock,
    private readonly loadToSync: (company: KnownCompany) => Promise<void>,
  ) {}

  /** Whether the server is known, just now, to hold all that this device has confirmed there. */
  isChecked(companyId: string): boolean {
    return this.currentAnswer(companyId)?.isInStep ?? false;
  }

  /** Syncs each stored company that was restored, or whose membership changed. Never rejects. */
  checkAll({ companies, storedCompanyIds }: Profile): Promise<unknown> {
    const stored = companies.filter(({ id }) => storedCompanyIds.includes(id));
    return this.tasks.run(() => Promise.allSettled(stored.map(company => this.check(company))));
  }

  /** The companies to go on listing although the server does not, each with the reason. */
  async explainMissing(
    { companies, storedCompanyIds }: Profile,
    listed: readonly CompanySummary[],
  ): Promise<KnownCompany[]> {
    const missing: KnownCompany[] = [];
    for (const company of companies) {
      const isStored = storedCompanyIds.includes(company.id);
      const wasOnlyInvited = company.status === 'invited' && !isStored;
      if (wasOnlyInvited || listed.some(({ id }) => id === company.id)) continue;
      const { membership } = await new CompanyApi(this.session, company.id).check(null);
      if (isStored || membership !== 'unknown') missing.push({ ...company, status: membership });
    }
    return missing;
  }

  private currentAnswer(companyId: string): Answer | undefined {
    const answer = this.answers.get(companyId);
    return answer?.contact && answer.contact === this.serverClock.contact ? answer : undefined;
  }

  private async check(company: KnownCompany): Promise<void> {
    const { id, status } = company;
    if (this.currentAnswer(id)?.status === status || this.replicas.open.has(id)) return;
    const outline = await this.replicas.outline(id);
    if (outline.cursor === null) return;
    const check = await new CompanyApi(this.session, id).check(outline.cursor);
    const membership = membershipOf(outline, check);
    const isInStep = membership === 'active' && !check.reset;
    this.answers.set(id, { contact: this.serverClock.contact, status, isInStep });
    if (check.reset || membership !== outline.membership) await this.loadToSync(company);
  }
}
