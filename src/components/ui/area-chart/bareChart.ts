/** The gifted-charts props for a plot without axes, rules, labels or scrolling. */
export const BARE_CHART_PROPS = {
  endSpacing: 0,
  yAxisExtraHeight: 0,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  hideAxesAndRules: true,
  hideYAxisText: true,
  disableScroll: true,
};
