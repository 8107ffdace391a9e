/** With `BARE_CHART_PROPS`, a line chart's plot starts this far below the chart's top edge. */
export const CHART_TOP_OFFSET = 10;

/** The gifted-charts props for a plot without axes, rules, labels or scrolling. */
export const BARE_CHART_PROPS = {
  endSpacing: 0,
  // gifted-charts offsets a line by yAxisExtraHeight - overflowBottom - 1.
  yAxisExtraHeight: CHART_TOP_OFFSET + 1,
  overflowBottom: 0,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  hideAxesAndRules: true,
  hideYAxisText: true,
  disableScroll: true,
};
