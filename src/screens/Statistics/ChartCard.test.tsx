import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createReadings } from '../../../__tests__/support/readingFixtures';
import { createI18n } from '../../translations/i18n';
import { ChartCard } from './ChartCard';
import { selectChartSeries } from './chartSeries';

const HISTORY = [
  ['2025-03-03', 2000],
  ['2025-03-17', 1930],
  ['2025-03-31', 1800],
];

function renderChart(entries = HISTORY, period = 'week') {
  const series = selectChartSeries(createReadings(...entries), period);
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ChartCard series={series} />
    </I18nextProvider>,
  );
  const chart = screen.getByRole('adjustable');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  return chart;
}

function createTouch(x, pageY = 0) {
  return { nativeEvent: { locationX: x, pageX: x + 32, pageY } };
}

/** Returns the view that receives the touch, and its parent that takes over a drag. */
function startTouch(x) {
  const tapView = screen.getByTestId('chart-tap-area');
  fireEvent(tapView, 'responderGrant', createTouch(x));
  return { tapView, dragView: screen.getByTestId('chart-drag-area') };
}

function performAction(chart, actionName) {
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
}

it('selects the latest reading at first', () => {
  expect(renderChart()).toHaveAccessibilityValue({
    text: '31 March 2025: place 1800',
  });
});

it('shows the reading nearest to a tap', () => {
  renderChart();

  fireEvent(startTouch(170).tapView, 'responderRelease', createTouch(170));

  expect(screen.getByText('1930')).toBeVisible();
  expect(screen.getByText('17 Mar 2025')).toBeVisible();
});

it('follows a drag beyond the edge to the first reading', () => {
  renderChart();

  fireEvent(startTouch(170).tapView, 'responderMove', createTouch(-20));

  expect(screen.getByText('3 Mar 2025')).toBeVisible();
});

it('claims a horizontal drag and leaves a vertical one to the list', () => {
  renderChart();

  const { onMoveShouldSetResponderCapture } = startTouch(170).dragView.props;

  expect(onMoveShouldSetResponderCapture(createTouch(150, 5))).toBe(true);
  expect(onMoveShouldSetResponderCapture(createTouch(160, 30))).toBe(false);
});

it('steps through the readings with accessibility actions, and stops at the end', () => {
  const chart = renderChart();

  performAction(chart, 'increment');
  performAction(chart, 'decrement');

  expect(chart).toHaveAccessibilityValue({ text: '17 March 2025: place 1930' });
});

it.each([
  ['week', '20 Jan – 31 Mar 2025: from place 2200 to 1800.'],
  ['month', '2 Dec 2024 – 31 Mar 2025: from place 2500 to 1800.'],
])('summarises the range of period=%s', (period, expectedSummary) => {
  renderChart([['2024-12-02', 2500], ['2025-01-20', 2200], ...HISTORY], period);

  expect(screen.getByLabelText(expectedSummary)).toBeVisible();
});

it('summarises a flat line on one date', () => {
  renderChart([
    ['2025-03-03', 1800],
    ['2025-03-03', 1800],
  ]);

  expect(
    screen.getByLabelText('3 Mar 2025: place 1800, with no change.'),
  ).toBeVisible();
});
