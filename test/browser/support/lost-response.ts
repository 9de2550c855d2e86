import type { Phone } from './phone';

/** Runs `submitForm`. The server stores its POST to `urlPattern`, but the phone sees a failure. */
export async function submitAndLoseResponse(
  phone: Phone,
  urlPattern: string,
  submitForm: () => Promise<void>,
): Promise<void> {
  await phone.page.route(urlPattern, async route => {
    if (route.request().method() !== 'POST') {
      return route.fallback();
    }
    await route.fetch();
    return route.abort();
  });
  await submitForm();
  await phone.waitForText(/couldn’t reach the server/);
  await phone.page.unroute(urlPattern);
}
