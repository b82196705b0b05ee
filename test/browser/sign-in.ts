import { button, radio, textbox } from './locators';

/** Submits the e-mail form, starting from Welcome. `mode` is "Sign up" or "Sign in". */
export async function submitCredentials(page, mode, email, password) {
  await button(page, 'Continue with e-mail').click();
  await radio(page, mode).click();
  await textbox(page, 'E-mail').fill(email);
  await textbox(page, 'Password').fill(password);
  await textbox(page, 'Password').press('Enter');
}

/** Clicks `trigger`, then submits the local provider's consent form in the popup that it opens. */
export async function submitConsent(trigger, { email, decision = 'Allow' } = {}) {
  const [popup] = await Promise.all([trigger.page().waitForEvent('popup'), trigger.click()]);
  if (email !== undefined) await popup.getByLabel('E-mail').fill(email);
  await Promise.all([popup.waitForEvent('close'), button(popup, decision).click()]);
}
