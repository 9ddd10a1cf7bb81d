export const addUp = (numbers: number[]): number => numbers.reduce((sum, each) => sum + each, 0);

export const median = (numbers: number[]): number =>
  numbers.toSorted((a, b) => a - b)[Math.floor(numbers.length / 2)] ?? 0;
