import { createTheme, getToneColors } from './theme';

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ['accent', 'success', 'error', 'warning', 'info'] as const;

describe.each(['dark', 'light'] as const)('%s theme', (scheme) => {
  const { colors } = createTheme(scheme, 'green');

  test.each(['text', 'textSecondary', 'textMuted', ...TONES] as const)(
    '%s has a contrast of 4.5 on every surface',
    (name) => {
      const surfaces = [
        colors.background,
        colors.surface,
        colors.surfaceRaised,
        colors.surfaceOverlay,
      ];

      expect(surfaces.filter((surface) => getContrast(colors[name], surface) < 4.5)).toEqual([]);
    },
  );

  test.each(TONES)('%s has a contrast of 4.5 on its tint', (tone) => {
    const { foreground, tint } = getToneColors(tone);

    expect(getContrast(colors[foreground], colors[tint])).toBeGreaterThanOrEqual(4.5);
  });

  test('red-up changes the price colours and keeps the status colours', () => {
    expect(createTheme(scheme, 'red').colors).toMatchObject({
      up: colors.down,
      down: colors.info,
      success: colors.success,
      error: colors.error,
    });
  });
});
