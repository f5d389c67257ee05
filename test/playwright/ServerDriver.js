import { expect } from '@playwright/test';

/** Calls the real server. An `account` is the `{token, profile}` of `createPatient` or `signIn`. */
export class ServerDriver {
  constructor(request) {
    this.request = request;
  }

  /** Returns the JSON body, and throws on an error status. */
  async send(method, path, { account, body, headers } = {}) {
    const authorization = account && {
      Authorization: `Bearer ${account.token}`,
    };
    const response = await this.request.fetch(`/api${path}`, {
      method,
      data: body,
      headers: { ...authorization, ...headers },
      timeout: 60_000,
    });
    const text = await response.text();
    if (!response.ok()) {
      throw new Error(
        `${method} ${path} returned ${response.status()}: ${text}`,
      );
    }
    return text ? JSON.parse(text) : undefined;
  }

  get(path, account) {
    return this.send('GET', path, { account });
  }

  post(path, body = {}, account) {
    return this.send('POST', path, { account, body });
  }

  /** Creates a signed-in account. `fields` holds `seeds` (names or "all") and any field of PATCH /me. */
  createPatient(fields) {
    return this.post('/dev/patients', { timeZone: 'UTC', ...fields });
  }

  /** Starts another session for an existing account. */
  signIn(phone) {
    return this.post('/dev/sign-in', { phone });
  }

  /** Signs in through the code flow: a patient, or with `pathPrefix` "/staff" a staff member. */
  async signInWithCode(phone, pathPrefix = '') {
    const code = await this.waitForCode(phone, () =>
      this.post(`${pathPrefix}/auth/code`, { phone }),
    );
    return this.post(`${pathPrefix}/auth/verify`, { phone, code });
  }

  runJob(name, now) {
    return this.post(`/dev/jobs/${name}`, { now });
  }

  /** Returns the messages sent to `phone`, newest first. */
  async listSms(phone) {
    return (await this.get(`/dev/sms?phone=${encodeURIComponent(phone)}`))
      .items;
  }

  /** Runs `requestCode`, and returns the code in the SMS that it causes. */
  async waitForCode(phone, requestCode) {
    const listCodes = async () =>
      (await this.listSms(phone)).flatMap(
        ({ text }) => text.match(/\b\d{6}\b/) ?? [],
      );
    const previousCount = (await listCodes()).length;
    await requestCode();
    await expect
      .poll(async () => (await listCodes()).length)
      .toBeGreaterThan(previousCount);
    return (await listCodes())[0];
  }
}
