const BIN_COUNT = 5;
const BIN_WIDTH_PERCENT = 100 / BIN_COUNT;

/** Counts `scores` in equal bins of percentage. The last bin includes 100%. */
export function computeDistribution(
  scores: readonly number[],
  totalPoints: number,
) {
  const lastIndex = BIN_COUNT - 1;
  const binIndexes = scores.map(score =>
    Math.min(lastIndex, Math.floor((score * BIN_COUNT) / totalPoints)),
  );
  return Array.from({ length: BIN_COUNT }, (_, index) => ({
    fromPercent: index * BIN_WIDTH_PERCENT,
    toPercent: index === lastIndex ? 100 : (index + 1) * BIN_WIDTH_PERCENT - 1,
    count: binIndexes.filter(binIndex => binIndex === index).length,
  }));
}
