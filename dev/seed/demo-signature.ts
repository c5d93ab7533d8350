const POINTS_PER_LETTER = 12;

/** Returns a path in the 300 × 120 space of a proof, with one loop for each letter of `name`. */
export function drawSignature(name: string): string {
  const pointCount = name.length * POINTS_PER_LETTER;
  const points = Array.from({ length: pointCount }, (_, index) => {
    const letterIndex = Math.floor(index / POINTS_PER_LETTER);
    const isCapital = /\p{Lu}/u.test(name.charAt(letterIndex));
    const height = isCapital ? 30 : 5 + (name.charCodeAt(letterIndex) % 9);
    const angle = (2 * Math.PI * index) / POINTS_PER_LETTER;
    const progress = index / pointCount;
    const x = 45 + 210 * progress + 0.6 * height * Math.sin(angle);
    const y = 90 - 12 * progress - height * (1 - Math.cos(angle));
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}
