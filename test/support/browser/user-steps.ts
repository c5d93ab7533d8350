import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { FIXED_SIGN_IN_CODE } from '../../../dev/fakes/server/fixed-code-generator';
import { openApp } from './open-app';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** Presses the last button whose name contains `name`. A sheet or a pushed screen follows what it covers. */
export function pressLastButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

export function pressDialogButton(page: Page, name: string | RegExp) {
  return page.getByTestId('dialog').getByRole('button', { name, exact: true }).click();
}

/** Fills text fields by their labels. */
export async function fillFields(page: Page, valueByLabel: Record<string, string>) {
  for (const [name, value] of Object.entries(valueByLabel)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
}

export async function signInAsNewUser(page: Page) {
  await openApp(page);
  await fillFields(page, { Email: `${randomUUID()}@example.com` });
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Sign-in code').fill(FIXED_SIGN_IN_CODE);
}

export async function chooseTown(page: Page, fieldName: RegExp, town: string) {
  await pressButton(page, fieldName);
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel(/^Town/).fill(town);
  await sheet.getByRole('button', { name: town }).click();
}

/** `wallClock` is YYYY-MM-DDTHH:mm. */
export async function chooseTime(page: Page, fieldName: RegExp, wallClock: string) {
  const [date, time] = wallClock.split('T');
  await pressButton(page, fieldName);
  const picker = page.getByTestId('date-picker');
  await picker.getByLabel('Date', { exact: true }).fill(date);
  await picker.getByLabel('Time', { exact: true }).fill(time);
  await picker.getByRole('button', { name: 'Done' }).click();
}
