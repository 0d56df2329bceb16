import { toDomainError } from '../errors';
import { requestSchemas } from './requests';

const JOIN_REQUEST = {
  code: 'K7MQ4XTD',
  name: 'Maya Okafor',
  email: 'maya@brightwell.example',
  password: 'long-enough',
};

function getJoinError(field: string, length: number): string | undefined {
  const { error } = requestSchemas.joinWithInvite.safeParse({
    ...JOIN_REQUEST,
    [field]: 'a'.repeat(length),
  });
  return error && toDomainError(error).message;
}

describe.each([
  ['password', 8, 7],
  ['password', 128, 129],
  ['name', 80, 81],
])('a %s with a limit of %d characters', (field, limit, invalidLength) => {
  test('passes at the limit', () => {
    expect(getJoinError(field, limit)).toBeUndefined();
  });

  test('is refused beyond it, with a message that names it', () => {
    expect(getJoinError(field, invalidLength)).toContain(`${limit} characters`);
  });
});
