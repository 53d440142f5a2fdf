import type { Locator, Page, Request, ViewportSize } from '@playwright/test';
import type { SignInInput } from '@shiftlark/domain/schemas/auth';

/** A request that is pending for longer was stalled by a scene, to show a loading state. */
const STALLED_REQUEST_AGE_MS = 2000;

export interface Display {
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

/** Operates the dev entry in a browser page, as an employee and the dev panel would. */
export class BrowserPhone {
  private readonly requestStartTimes = new Map<Request, number>();

  constructor(
    readonly page: Page,
    private readonly urls: { webAppUrl: string; apiUrl: string },
  ) {
    page.on('request', (request) => {
      if (request.resourceType() === 'xhr') this.requestStartTimes.set(request, Date.now());
    });
    page.on('requestfinished', (request) => this.requestStartTimes.delete(request));
    page.on('requestfailed', (request) => this.requestStartTimes.delete(request));
  }

  /** A cold start: stored data and the switches are preserved. */
  async launchApp(): Promise<void> {
    await this.page.goto(`${this.urls.webAppUrl}/?hidePanel&apiUrl=${this.urls.apiUrl}`);
  }

  async closeApp(): Promise<void> {
    await this.page.goto('about:blank');
  }

  async signIn({ businessCode, username, password }: SignInInput): Promise<void> {
    await this.launchApp();
    await this.fillField('Business code', businessCode);
    await this.fillField('E-mail or employee number', username);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
    await this.getButton('Clock on').waitFor();
  }

  /** A string must match the whole text. */
  getText(text: string | RegExp): Locator {
    // An inactive tab stays laid out behind the active one, hidden only from assistive technology.
    const isOnActiveScreen = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, { exact: true })
      .and(isOnActiveScreen)
      .filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Sets a date or time field to a `yyyy-MM-dd` or `HH:mm` value. */
  async pickValue(label: string, value: string): Promise<void> {
    await this.pressButton(new RegExp(`^${label}: `));
    await this.page.getByLabel('Picker value').fill(value);
    await this.pressButton('Done');
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Opens the Manage screen from Home, and then the row that has `title`. */
  async openManagerTool(title: string): Promise<void> {
    await this.pressButton(/^Manage\b/);
    await this.pressButton(new RegExp(`^${title}`));
  }

  async selectAccountMenuItem(name: string): Promise<void> {
    await this.pressButton('Account menu');
    await this.page.getByRole('menuitem', { name }).click();
  }

  /** The newest system banner whose title or body contains `text`. A banner shows for 10 seconds. */
  getNotification(text: string | RegExp): Locator {
    return this.page.getByTestId('system-notification').filter({ hasText: text }).first();
  }

  tapNotification(text: string | RegExp): Promise<void> {
    return this.getNotification(text).click();
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.setSwitch('isOnline', isOnline);
  }

  /** `switchPath` is the path of an ObservableValue in DevEnvironment, such as `fakeLocation.permission`. */
  setSwitch(switchPath: string, value: unknown): Promise<void> {
    return this.page.evaluate(`devEnvironment.${switchPath}.set(${JSON.stringify(value)})`);
  }

  async setDisplay({ viewport, colorScheme, fontScale }: Display): Promise<void> {
    await this.page.setViewportSize(viewport);
    await this.page.emulateMedia({ colorScheme });
    await this.page.evaluate(`pageInspector.setFontScale(${fontScale})`);
    await this.waitUntilIdle();
  }

  /** Waits for requests, renders and animations to end. */
  async waitUntilIdle(): Promise<void> {
    let hadPendingRequest: boolean;
    do {
      hadPendingRequest = this.hasPendingRequest();
      await this.page.evaluate('pageInspector.waitForStableDom()');
    } while (hadPendingRequest || this.hasPendingRequest());
  }

  private hasPendingRequest(): boolean {
    return [...this.requestStartTimes.values()].some(
      (startTime) => Date.now() - startTime < STALLED_REQUEST_AGE_MS,
    );
  }
}
