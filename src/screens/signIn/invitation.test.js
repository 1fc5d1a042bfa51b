import { getInvitationStep, parseInvitation } from './invitation.js';

const serverUrl = 'https://app.northwind.example';
const signedOut = { isSignedIn: false, user: null, serverUrl };
const signedIn = { isSignedIn: true, user: { email: 'anna@northwind.example' }, serverUrl };

function getStep(parameters, account) {
  return getInvitationStep(parseInvitation(parameters), account);
}

test('a link for the signed-in user opens without a question', () => {
  expect(getStep({ server: `${serverUrl}/`, email: 'Anna@Northwind.example' }, signedIn)).toBe(
    'open',
  );
});

test('a link for another address asks to sign out', () => {
  expect(getStep({ server: serverUrl, email: 'tom@northwind.example' }, signedIn)).toBe('signOut');
});

test('a link to another server asks a signed-in user to sign out', () => {
  expect(getStep({ server: 'https://other.example' }, signedIn)).toBe('signOut');
});

test('a link to another server asks a signed-out user before changing the server', () => {
  expect(getStep({ server: 'https://other.example' }, signedOut)).toBe('changeServer');
});

test.each([undefined, '', 'ftp://files.example', [serverUrl, serverUrl]])(
  'a link with the server %j is invalid',
  (server) => {
    expect(getStep({ server }, signedOut)).toBe('invalid');
  },
);
