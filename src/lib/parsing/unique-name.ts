/** Returns `baseName` if it is free, or else its first free form with a number from 2. */
export function findFreeName(
  baseName: string,
  isTaken: (name: string) => boolean,
  formatName: (number: number) => string,
): string {
  let name = baseName;
  for (let number = 2; isTaken(name); number++) name = formatName(number);
  return name;
}
