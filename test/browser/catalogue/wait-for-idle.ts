import { waitUntil } from '../../../server/test/support/wait-until';
import type { Phone } from '../support/phone';
import type { Driver } from './driver';

/** Ends CSS transitions, and resolves once fonts and images are drawn. */
export function waitForPaint({ page }: Phone): Promise<void> {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const transitions = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    transitions.forEach(transition => transition.finish());
    await Promise.allSettled([
      document.fonts.ready,
      ...Array.from(document.images, image => image.decode()),
    ]);
    await new Promise(requestAnimationFrame);
  });
}

/** A response can mount a component that starts another query. */
export async function waitForQueries({
  phone,
  translate,
}: Driver): Promise<void> {
  const placeholders = phone.page
    .locator(`[aria-label="${translate('common:states.loading')}"]`)
    .filter({ visible: true });
  await waitUntil(async () => {
    await waitForPaint(phone);
    const isFetching = await phone.page.evaluate(() =>
      window.appControls.isFetching(),
    );
    return !isFetching && (await placeholders.count()) === 0;
  });
}
