import type { OverlayToggles } from '../../../hooks/useChartPreferences';
import type { ColorName } from '../../../styles/theme';

/** Sizes in points. The price pane includes the volume bars; the price axis is to its right. */
export interface ChartLayout {
  plotWidth: number;
  axisWidth: number;
  priceHeight: number;
  /** Zero while the pane is hidden. */
  rsiHeight: number;
}

/** Locale data in a form that a worklet can capture. */
export interface LabelLocale {
  months: string[];
  /** Templates with `{day}`, `{month}` and `{year}` fields. */
  monthDay: string;
  monthYear: string;
  fullDate: string;
  /** Largest first. */
  compactUnits: { size: number; suffix: string }[];
}

export interface PlotLevel {
  price: number;
  touchCount: number;
}

export interface SelectedLevel extends PlotLevel {
  /** The touches whose candles are loaded, oldest first. */
  touches: { index: number; date: string }[];
  /** The caption for each number of touches in view. */
  captions: string[];
}

/** The sum of one candle's whale trades, or liquidations, on one side. */
export interface PlotMarker {
  index: number;
  kind: 'trade' | 'liquidation';
  side: 'buy' | 'sell';
  label: string;
}

/** Everything that a frame depends on besides the candles and the viewport. */
export interface ChartOptions {
  layout: ChartLayout;
  overlays: OverlayToggles;
  pricePrecision: number;
  intervalMs: number;
  locale: LabelLocale;
  /** Most touches first. */
  levels: PlotLevel[];
  selectedLevel: SelectedLevel | null;
}

/** A text and the position of its centre. */
export interface Label {
  x: number;
  y: number;
  text: string;
  /** Overrides the colour of the label's group. */
  color?: ColorName;
}

/** SVG path data and groups of labels, by name. */
export interface Drawing<PathName extends string, GroupName extends string> {
  paths: Record<PathName, string>;
  labels: Record<GroupName, Label[]>;
}
