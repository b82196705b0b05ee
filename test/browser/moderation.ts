import { expect } from '@playwright/test';
import { button, radio } from './locators';

/** Chooses the preset `reason` in the sheet named `title`, and presses `submitLabel`. */
export async function submitReason(page, { title, reason, submitLabel }) {
  const sheet = page.getByRole('dialog', { name: title });
  await radio(sheet, reason).click();
  await button(sheet, submitLabel).click();
}

/** Completes the open report sheet for a target of `targetType`. */
export async function submitReport(page, targetType, reason) {
  await submitReason(page, {
    title: `Report this ${targetType}`,
    reason,
    submitLabel: 'Send report',
  });
  await expect(page.getByText('Thank you. The team will look at it')).toBeVisible();
}
