/** Joins with a no-break space, so that a line never breaks between a number and its unit. */
export function attachUnit(value: number | string, unit: string): string {
  return `${value}\u00a0${unit}`;
}
