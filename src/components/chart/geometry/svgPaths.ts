/** Halves keep vertical and horizontal edges sharp, and are short as text. */
export function roundToHalf(value: number): number {
  'worklet';
  return Math.round(value * 2) / 2;
}

export function roundToTenth(value: number): number {
  'worklet';
  return Math.round(value * 10) / 10;
}

export function buildRectanglePath(x: number, y: number, width: number, height: number): string {
  'worklet';
  return `M${x} ${y}h${width}v${height}h-${width}z`;
}

export function buildHorizontalPath(y: number, width: number): string {
  'worklet';
  return `M0 ${roundToHalf(y)}H${width}`;
}

export function buildVerticalPath(x: number, top: number, bottom: number): string {
  'worklet';
  return `M${roundToHalf(x)} ${roundToHalf(top)}V${roundToHalf(bottom)}`;
}

export function buildCirclePath(x: number, y: number, radius: number): string {
  'worklet';
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${roundToHalf(x) - radius} ${roundToHalf(y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function buildDiamondPath(x: number, y: number, radius: number): string {
  'worklet';
  const top = `M${roundToHalf(x)} ${roundToHalf(y) - radius}`;
  return `${top}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`;
}

/** Points up for a `direction` of 1, and down for -1. */
export function buildTrianglePath(x: number, y: number, direction: 1 | -1): string {
  'worklet';
  return `M${roundToHalf(x)} ${roundToHalf(y) - 4 * direction}l3.5 ${6.5 * direction}h-7z`;
}
