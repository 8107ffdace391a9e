import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Dimensions, processColor, StyleSheet, useColorScheme } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { LinearGradient } from 'react-native-svg';
import type { ReactTestInstance } from 'react-test-renderer';

import { App } from '../../App';
import { showToast } from '../../src/components/ui/toast/toastStore';
import { updatePreferences } from '../../src/hooks/usePreferences';
import { darkPalette, lightPalette } from '../../src/styles/tokens';
import { openPage, PAGE_PATHS, waitUntilLoaded } from './openPage';

const { insets } = initialWindowMetrics!;

/** Adds up a style property of the host views from the root down to `element`. */
function sumAncestorStyle(element: ReactTestInstance | null, property: string): number {
  if (element === null) return 0;
  const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : null;
  return (style?.[property] ?? 0) + sumAncestorStyle(element.parent, property);
}

/** Searches the styles and the SVG fills and strokes, which hold a colour as a number. */
function isColorRendered(color: string): boolean {
  const hostElements = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  return hostElements.some(({ props }) => {
    const style = { ...StyleSheet.flatten(props.style), ...props.jestAnimatedStyle?.value };
    const svgColors = [props.fill?.payload, props.stroke?.payload];
    return Object.values(style).includes(color) || svgColors.includes(processColor(color));
  });
}

function setFontScale(fontScale: number): void {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  act(() => Dimensions.set({ window, screen: window }));
}

beforeEach(() => {
  setFontScale(1);
  jest.mocked(useColorScheme).mockReturnValue('light');
});

describe('safe areas', () => {
  test.each(PAGE_PATHS)('%s starts below the status bar', async (path) => {
    await openPage(path);

    const [title] = screen.getAllByRole('heading');

    expect(sumAncestorStyle(title!, 'paddingTop')).toBeGreaterThanOrEqual(insets.top);
  });

  test('the tab bar ends above the home indicator', async () => {
    await openPage('/alerts');

    const tab = screen.getByRole('tab', { name: 'Home' });

    expect(sumAncestorStyle(tab, 'paddingBottom')).toBe(insets.bottom);
  });

  test('the in-app browser ends above the home indicator', async () => {
    const { user } = await openPage('/');

    await user.press(screen.getByRole('link', { name: /^Story 1/ }));

    expect(sumAncestorStyle(screen.getByTestId('web-view'), 'paddingBottom')).toBe(insets.bottom);
  });

  test('a sheet ends above the home indicator', async () => {
    const { user } = await openPage('/');

    await user.press(screen.getByRole('button', { name: /^Alerts for/ }));

    const saveButton = screen.getByRole('button', { name: 'Save' });
    expect(sumAncestorStyle(saveButton, 'paddingBottom')).toBeGreaterThan(insets.bottom);
  });

  test('a toast starts below the status bar', async () => {
    await openPage('/alerts');

    act(() => showToast({ tone: 'info', title: 'Saved' }));

    expect(sumAncestorStyle(screen.getByText('Saved'), 'top')).toBeGreaterThan(insets.top);
  });
});

describe('the theme', () => {
  test('follows a change of the system theme, with the status bar', async () => {
    const { rerender, services } = await openPage('/settings');
    const page = screen.getByTestId('settings-page');
    expect(page).toHaveStyle({ backgroundColor: lightPalette.background });
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('dark');

    jest.mocked(useColorScheme).mockReturnValue('dark');
    rerender(<App services={services} />);

    expect(page).toHaveStyle({ backgroundColor: darkPalette.background });
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });

  test('that the user chose overrides the system theme', async () => {
    const { user } = await openPage('/settings');

    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    const page = screen.getByTestId('settings-page');
    expect(page).toHaveStyle({ backgroundColor: darkPalette.background });
  });
});

test.each(['/markets', '/markets/BTCUSDT', '/whales', '/?indicatorCode=cpi'])(
  'the red-up setting leaves nothing green on %s',
  async (path) => {
    // A dropped socket replaces the green "Live" badge, which is not a price colour.
    const { socket, services } = await openPage(path);
    socket.drop();
    expect(isColorRendered(lightPalette.success)).toBe(true);

    act(() => updatePreferences({ upColor: 'red' }));
    await waitUntilLoaded(services);

    expect(isColorRendered(lightPalette.success)).toBe(false);
    expect(isColorRendered(lightPalette.error)).toBe(true);
  },
);

describe('large font sizes', () => {
  test('a market row gives the width of its sparkline to the text', async () => {
    const querySparklineFill = () => screen.UNSAFE_queryByType(LinearGradient);
    await openPage('/markets');
    expect(querySparklineFill()).not.toBeNull();

    setFontScale(2);

    expect(querySparklineFill()).toBeNull();
    expect(screen.getByTestId('market-row-BTCUSDT')).toHaveTextContent(/\$108,728\.0/);
  });

  test('body text grows to twice its size and wraps', async () => {
    setFontScale(2);
    await openPage('/alerts');

    const text = screen.getByText('No alerts yet.');

    expect(text).toHaveProp('maxFontSizeMultiplier', 2);
    expect(text).not.toHaveProp('numberOfLines');
  });
});
