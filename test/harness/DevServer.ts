import { randomUUID } from 'node:crypto';

export interface UserOptions {
  country?: string;
  kycStatus?: 'none' | 'pending' | 'approved' | 'rejected';
  emailConfirmed?: boolean;
  role?: 'user' | 'agent' | 'admin';
  balances?: Record<string, string>;
  card?: 'succeeds' | 'declines' | 'pending';
}

export interface TestUser {
  userId: string;
  email: string;
  password: string;
  accessToken: string;
  paymentMethodId?: string;
}

/** The seeded account that has holdings and a history. */
export const SEEDED_HOLDER = { email: 'holder@sterna.test', password: 'sterna-test-password' };

export interface Mail {
  subject: string;
  text: string;
}

interface RequestOptions {
  body?: unknown;
  /** The user whose access token is sent. */
  user?: Pick<TestUser, 'accessToken'>;
}

/** A client of the API and the `/dev` controls of a running `sterna-dev`. */
export class DevServer {
  readonly url: string;

  constructor(url: string) {
    this.url = url;
  }

  /** Returns the parsed response body. Throws unless the status is 2xx. */
  async request<Body = unknown>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    { body, user }: RequestOptions = {},
  ): Promise<Body> {
    const response = await fetch(`${this.url}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
        ...(user && { Authorization: `Bearer ${user.accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text === '' ? (undefined as Body) : JSON.parse(text);
  }

  /** The user is approved and has no funds, unless `options` say otherwise. */
  createUser(options: UserOptions = {}): Promise<TestUser> {
    return this.request('POST', '/dev/users', { body: options });
  }

  async setPrice(symbol: string, price: string): Promise<void> {
    await this.request('POST', '/dev/prices', { body: { symbol, price } });
  }

  /** Also runs due jobs. It can expire a `TestUser`'s `accessToken`; the app refreshes its own. */
  async advanceClock(advanceSeconds: number): Promise<void> {
    await this.request('POST', '/dev/clock', { body: { advanceSeconds } });
  }

  /** Makes the API fail or stall until the end of the test, or until called with `{}`. */
  async setFaults(faults: { status?: number; delayMs?: number }): Promise<void> {
    await this.request('POST', '/dev/faults', { body: faults });
  }

  /** Newest first. */
  async getMail(to: string): Promise<Mail[]> {
    const path = `/dev/mail?to=${encodeURIComponent(to)}`;
    return (await this.request<{ items: Mail[] }>('GET', path)).items;
  }

  /** The current 2-factor code of a Base32 `secret`, or of the staff test accounts. */
  async getTotpCode(secret?: string): Promise<string> {
    const query = secret ? `?secret=${secret}` : '';
    return (await this.request<{ code: string }>('GET', `/dev/totp${query}`)).code;
  }

  async getAuditViolations(): Promise<unknown[]> {
    return (await this.request<{ violations: unknown[] }>('GET', '/dev/audit')).violations;
  }
}
