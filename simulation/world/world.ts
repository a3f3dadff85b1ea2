import { type Answer, Host, type HostSettings, type Request } from './host';
import { Office } from './office';
import { Phone } from './phone';
import type { Random } from './random';
import { Scheduler } from './scheduler';

const COMPANY_ID = /(?:"companyId":"|^\/companies\/)([\da-f-]{36})/;

/** A server, its devices, and the time and chance that they share. */
export class World {
  readonly scheduler = new Scheduler();
  readonly host: Host;
  readonly office = new Office(this);
  readonly phones: Phone[] = [];
  /** What happened, in order, and how often. */
  readonly trace: string[] = [];
  readonly counts: Record<string, number> = {};
  isChangeEventLost: () => boolean = () => false;

  constructor(
    readonly random: Random,
    settings: HostSettings,
  ) {
    this.host = new Host(this.scheduler.now, settings);
  }

  addPhone(): Phone {
    const phone = new Phone(`phone ${this.phones.length + 1}`, this);
    this.phones.push(phone);
    return phone;
  }

  note(event: string, detail = ''): void {
    this.counts[event] = (this.counts[event] ?? 0) + 1;
    this.trace.push(`${new Date(this.scheduler.now()).toISOString()} ${event} ${detail}`);
  }

  /** The server's answer. A write is announced to the devices that follow its company. */
  async serve(request: Request): Promise<Answer> {
    const answer = await this.host.handle(request);
    if (request.method === 'GET' || answer.status >= 300) return answer;
    const companyId = (COMPANY_ID.exec(request.url) ?? COMPANY_ID.exec(request.body ?? ''))?.[1];
    for (const phone of this.phones) {
      if (!companyId || this.isChangeEventLost()) continue;
      this.scheduler.after(this.random.between(5, 80), () => phone.hear(companyId));
    }
    return answer;
  }
}
