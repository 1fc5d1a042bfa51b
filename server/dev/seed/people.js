export const organization = { name: 'Northwind Facilities', domain: 'northwind.example' };

export function definePerson(displayName, { domain = organization.domain, isAdmin = false } = {}) {
  const email = `${displayName.toLowerCase().replace(' ', '.')}@${domain}`;
  return { displayName, email, isAdmin };
}

export const people = {
  anna: definePerson('Anna Weber', { isAdmin: true }),
  marco: definePerson('Marco Rossi'),
  priya: definePerson('Priya Nair'),
  tom: definePerson('Tom Becker'),
  lena: definePerson('Lena Fischer'),
  omar: definePerson('Omar Haddad'),
  sofia: definePerson('Sofia Lindgren', { isAdmin: true }),
  maria: definePerson('Maria Duarte', { domain: 'harbor.example' }),
  jonas: definePerson('Jonas Keller', { domain: 'harbor.example' }),
};

export const testLogins = [
  { email: people.anna.email, description: 'Owner of five workspaces, and admin' },
  { email: people.marco.email, description: 'Editor in Site visits' },
  { email: people.tom.email, description: 'Viewer in Site visits' },
  { email: people.maria.email, description: 'Guest in Harbor Logistics' },
  { email: people.sofia.email, description: 'Admin without workspaces' },
];
