import type { Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

export async function followLink(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('link', { name }).first().click();
}

export async function connectToServer(
  page: Page,
  { apiUrl, connectorKey }: { apiUrl: string; connectorKey: string },
): Promise<void> {
  await page.getByLabel('Server address').fill(apiUrl);
  await page.getByLabel('Connector key').fill(connectorKey);
  await pressButton(page, 'Check and connect');
}

/** The page must have the drop zone. */
export async function uploadFile(page: Page, name: string, lines: string[]): Promise<void> {
  const input = page.getByLabel('Choose a file');
  await input.waitFor();
  await page.waitForLoadState();
  await input.setInputFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
  await page.getByRole('heading', { name }).waitFor();
}

export async function chooseFileKind(page: Page, label: string): Promise<void> {
  await page.getByRole('radio', { name: label }).check();
  await pressButton(page, 'Continue');
}
