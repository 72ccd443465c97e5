import { HISTORY_SAMPLE_COUNT } from './stats-history';

export const GRAPH_WIDTH = 357;
export const GRAPH_HEIGHT = 84;

/** The smallest of 1, 2, 5, 10, 20 … that no value exceeds. */
export function getAxisMax(values: (number | undefined)[]): number {
  const peak = Math.max(1, ...values.map((value) => value ?? 0));
  const magnitude = 10 ** Math.floor(Math.log10(peak));
  return magnitude * ([1, 2, 5].find((step) => step * magnitude >= peak) ?? 10);
}

/** An SVG path with the newest value at the right edge, and a gap at each undefined value. */
export function createGraphPath(values: (number | undefined)[], axisMax: number): string {
  const stepX = GRAPH_WIDTH / (HISTORY_SAMPLE_COUNT - 1);
  const commands = values.map((value, index) => {
    if (value === undefined) return '';
    const x = GRAPH_WIDTH - (values.length - 1 - index) * stepX;
    const y = GRAPH_HEIGHT * (1 - value / axisMax);
    return `${values[index - 1] === undefined ? 'M' : 'L'}${x} ${y.toFixed(1)}`;
  });
  return commands.join('');
}
