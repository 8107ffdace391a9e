import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 12;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Multi-touch input through the DevTools protocol; Playwright's own touchscreen only taps. */
export class Touchscreen {
  private fingers: Point[] = [];

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async attach(page: Page): Promise<Touchscreen> {
    return new Touchscreen(page, await page.context().newCDPSession(page));
  }

  async press(...fingers: Point[]): Promise<void> {
    this.fingers = fingers;
    await this.dispatchTouch('touchStart', fingers);
  }

  /** Moves each pressed finger to its target, one step per frame. */
  async moveTo(...targets: Point[]): Promise<void> {
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      const points = this.fingers.map((start, index) => {
        const end = targets[index] ?? start;
        return {
          x: start.x + (end.x - start.x) * fraction,
          y: start.y + (end.y - start.y) * fraction,
        };
      });
      await this.dispatchTouch('touchMove', points);
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    this.fingers = targets;
  }

  async release(): Promise<void> {
    await this.dispatchTouch('touchEnd', []);
  }

  async swipe(start: Point, end: Point): Promise<void> {
    await this.press(start);
    await this.moveTo(end);
    await this.release();
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
