/** The inner radius of two overlaid squares, as a fraction of the outer radius. */
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** Returns the SVG path of an eight-pointed star centred on (`center`, `center`). */
export function buildStarPath(center: number, outerRadius: number): string {
  const points = Array.from({ length: 16 }, (_, index) => {
    const angle = (index * Math.PI) / 8;
    const distance =
      index % 2 === 0 ? outerRadius : outerRadius * INNER_RADIUS_RATIO;
    return [Math.cos(angle), Math.sin(angle)]
      .map(unit => (center + distance * unit).toFixed(2))
      .join(' ');
  });
  return `M${points.join('L')}Z`;
}
