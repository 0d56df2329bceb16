/** The first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const initials = name
    .split(' ')
    .map(([firstCharacter = '']) => firstCharacter);
  return initials
    .filter((_, index) => index === 0 || index === initials.length - 1)
    .join('')
    .toUpperCase();
}
