export interface DonutArc {
  /** The distance along the circle from its start to the arc's. */
  offset: number;
  length: number;
}

/** Divides `circumference` in proportion to `amounts`. A gap takes at most half of a small share. */
export function calculateDonutArcs(
  amounts: number[],
  circumference: number,
  maxGap: number,
): DonutArc[] {
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  let shareOffset = 0;
  return amounts.map(amount => {
    const shareLength = (amount / total) * circumference;
    const gap = amounts.length > 1 ? Math.min(maxGap, shareLength / 2) : 0;
    const arc = {offset: shareOffset + gap / 2, length: shareLength - gap};
    shareOffset += shareLength;
    return arc;
  });
}
