import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

/** Returns the texts that are wider than their box, or cross the screen's edge and cannot scroll. */
export function findOverflowingTexts(page: Page) {
  return page.evaluate(() => {
    function isInHorizontalScroller(element: Element | null): boolean {
      if (!element) return false;
      const isScroller = ["auto", "scroll"].includes(getComputedStyle(element).overflowX);
      return isScroller || isInHorizontalScroller(element.parentElement);
    }

    // react-native-web sets `dir` on every outermost Text.
    return Array.from(document.querySelectorAll("[dir=auto]:not(input, textarea)"))
      .filter((element) => {
        const hasEllipsis = getComputedStyle(element).textOverflow === "ellipsis";
        const exceedsBox = !hasEllipsis && element.scrollWidth > element.clientWidth + 1;
        const exceedsScreen = element.getBoundingClientRect().right > window.innerWidth + 1;
        return exceedsBox || (exceedsScreen && !isInHorizontalScroller(element));
      })
      .map((element) => element.textContent);
  });
}
