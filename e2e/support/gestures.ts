import type { CDPSession, Locator } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 12;

/** Waits until `target` has stopped moving and returns its centre. */
async function getCenter(target: Locator): Promise<Point> {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Dispatches touchStart, touchMove and touchEnd. `getPoints` receives the progress, 0 to 1. */
async function dispatchTouches(session: CDPSession, getPoints: (progress: number) => Point[]) {
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: getPoints(step / STEP_COUNT).map((point, id) => ({ ...point, id })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/**
 * Runs in the page. A phone cancels the press under a swipe. react-native-web does so only if it
 * handles a move within 500 ms, so a slow page would take the swipe for a long press.
 */
function cancelNextPress() {
  const cancelPress = ({ target, changedTouches }: TouchEvent) =>
    target!.dispatchEvent(
      new TouchEvent("touchcancel", { bubbles: true, changedTouches: Array.from(changedTouches) }),
    );
  window.addEventListener("touchstart", cancelPress, { once: true });
}

/** Drags one finger by `x` and `y` pixels along a path that is centred on `target`. */
export async function dispatchSwipe(session: CDPSession, target: Locator, { x = 0, y = 0 }) {
  const center = await getCenter(target);
  await target.page().evaluate(cancelNextPress);
  await dispatchTouches(session, (progress) => [
    { x: center.x + x * (progress - 0.5), y: center.y + y * (progress - 0.5) },
  ]);
}

/** Changes the distance between two fingers on `target` by the factor `scale`. */
export async function dispatchPinch(session: CDPSession, target: Locator, scale: number) {
  const center = await getCenter(target);
  const maxRadius = 150;
  const startRadius = scale > 1 ? maxRadius / scale : maxRadius;
  await dispatchTouches(session, (progress) => {
    const radius = startRadius * (1 + (scale - 1) * progress);
    return [-radius, radius].map((offset) => ({ x: center.x + offset, y: center.y }));
  });
}
