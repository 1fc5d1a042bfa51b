import { getDomainProblem, getIssuerProblem, normalizeIssuer } from './singleSignOn.js';

test.each(['https://login.acme.example', ' https://login.acme.example:8443/realms/staff/ '])(
  'accepts the issuer %j',
  (issuer) => {
    expect(getIssuerProblem(issuer)).toBeNull();
  },
);

test.each([
  'login.acme.example',
  'ftp://login.acme.example',
  'https://user:secret@login.acme.example',
  'https://login.acme.example/?tenant=1',
  'https://login.acme.example/.well-known/other',
])('refuses the issuer %j', (issuer) => {
  expect(getIssuerProblem(issuer)).toBe('Enter an address like https://login.company.com');
});

test("takes the issuer from its discovery document's address", () => {
  const address = 'https://login.acme.example/v2.0/.well-known/openid-configuration';

  expect(normalizeIssuer(address)).toBe('https://login.acme.example/v2.0');
});

test.each(['acme.example', ' @Mail.Acme.example '])('accepts the domain %j', (domain) => {
  expect(getDomainProblem(domain)).toBeNull();
});

test.each(['acme', 'anna@acme.example', '-acme.example', '192.0.2.10'])(
  'refuses the domain %j',
  (domain) => {
    expect(getDomainProblem(domain)).toBe('Enter a domain like company.com');
  },
);
