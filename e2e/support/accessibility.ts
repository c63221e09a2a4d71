import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SIZES } from '@util/theme';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const CONTROL_SELECTOR = `:is(input, textarea, button, [role=button], [role=tab], [role=radio], [role=checkbox],
    [role=switch], [role=link]):not([aria-hidden=true], [aria-hidden=true] *)`;

/** Returns one line for each element that breaks a WCAG A or AA rule of axe. */
export async function findAxeViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(WCAG_AA_TAGS)
        // React Navigation leaves inactive screens in the browser's tab order. On a phone it detaches them.
        .disableRules('aria-hidden-focus')
        .analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Returns the name and size of each control that is smaller than the minimum touch target. */
export function findSmallTargets(page: Page) {
    return page
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll(
            (controls: HTMLElement[], minSize) =>
                controls
                    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
                    .map(
                        (control) =>
                            `${control.ariaLabel ?? control.innerText}: ${control.offsetWidth}x${control.offsetHeight}`,
                    ),
            SIZES.touchTarget,
        );
}
