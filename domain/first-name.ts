export function getFirstName(name: string): string {
  const [firstName = name] = name.split(' ');
  return firstName;
}
