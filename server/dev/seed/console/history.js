import { describePerson } from '../../../src/audit/recordAuditEntry.js';
import { generateToken, hashToken } from '../../../src/auth/secrets.js';
import { getSeedId } from '../definitions.js';
import { DEACTIVATED_MEMBER_NAME } from './staff.js';

const DAY_MS = 86_400_000;
const MINUTE_IN_DAYS = 1 / (24 * 60);

const tablets = [
  { model: 'iPad Air', platform: 'ios' },
  { model: 'Galaxy Tab Active5', platform: 'android' },
  { model: 'iPad Pro', platform: 'ios' },
];
const phones = [
  { model: 'iPhone 15', platform: 'ios' },
  { model: 'Pixel 8', platform: 'android' },
];
const idleDaysByName = { [DEACTIVATED_MEMBER_NAME]: 14, 'Felix Wolf': 9, 'Nadia Aziz': 23 };

export const getTime = (daysAgo) => new Date(Date.now() - daysAgo * DAY_MS).toISOString();

/** Returns the same number from 0 to 1 for the same names. */
const getFraction = (...names) => parseInt(getSeedId(...names).slice(0, 8), 16) / 2 ** 32;

function defineDevice(user, models) {
  const fraction = (purpose) => getFraction(user.email, models[0].model, purpose);
  const idleDays = idleDaysByName[user.displayName] ?? 0.002 + 5 * fraction('use') ** 4;
  return {
    ...models[Math.floor(fraction('model') * models.length)],
    user,
    userId: user.id,
    tokenHash: hashToken(generateToken()).toString('hex'),
    appVersion: idleDays > 7 ? '0.0.9' : '0.1.0',
    signedInAt: getTime(idleDays + (45 - idleDays) * fraction('sign-in')),
    usedAt: getTime(idleDays),
  };
}

/** Gives every member a tablet, and about half of them a phone. Returns the audit entries. */
export async function seedDevices({ transaction, users }) {
  const members = Object.values(users).filter((user) => user.organization);
  const hasPhone = (user) => !idleDaysByName[user.displayName] && getFraction(user.email) < 0.5;
  const devices = [
    ...members.map((user) => defineDevice(user, tablets)),
    ...members.filter(hasPhone).map((user) => defineDevice(user, phones)),
  ];
  await transaction.query(
    `WITH inserted AS (
       INSERT INTO sessions (user_id, token_hash, device_model, device_platform, app_version,
         created_at, last_used_at)
       SELECT "userId", decode("tokenHash", 'hex'), model, platform, "appVersion", "signedInAt", "usedAt"
       FROM json_to_recordset($1) AS devices ("userId" uuid, "tokenHash" text, model text,
         platform text, "appVersion" text, "signedInAt" timestamptz, "usedAt" timestamptz)
       RETURNING user_id, last_used_at
     )
     UPDATE users SET last_seen_at = (SELECT max(last_used_at) FROM inserted WHERE user_id = users.id)
     WHERE id IN (SELECT user_id FROM inserted)`,
    [JSON.stringify(devices)],
  );
  return devices.map(({ user, model, signedInAt }) => ({
    actor: user,
    action: 'session.create',
    target: { name: model },
    details: { method: 'an e-mail code' },
    at: signedInAt,
  }));
}

/** Moves the workspace into the organization and into the past. Returns the audit entries. */
export async function seedWorkspaceHistory(seeder, definition, workspaceIndex) {
  const { name, tables, members } = definition;
  const { transaction, organizationId, users } = seeder;
  const workspace = { id: getSeedId(name), name };
  const age = 47 - workspaceIndex * 0.9;
  await transaction.query(
    'UPDATE workspaces SET organization_id = $2, created_at = $3 WHERE id = $1',
    [workspace.id, organizationId, getTime(age)],
  );

  const [[creatorKey], ...invitees] = Object.entries(members);
  const structure = [
    { action: 'workspace.create', target: workspace },
    ...tables.flatMap((table) => [
      { action: 'table.create', target: { name: table.name } },
      ...table.fields.map((field) => ({
        action: 'field.create',
        target: { name: field.name },
        details: { table: table.name },
      })),
    ]),
  ].map((entry, index) => ({ ...entry, at: getTime(age - 2 * index * MINUTE_IN_DAYS) }));
  // The authors of the demo conversations were invited before they wrote.
  const invitationDayCount = definition.messages.length > 0 ? 20 : age - 1;
  const invitations = invitees.map(([key, role]) => ({
    action: 'member.invite',
    target: { id: users[key].id, name: describePerson(users[key]) },
    details: { role, isGuest: !users[key].organization },
    at: getTime(age - 1 - invitationDayCount * getFraction(name, key)),
  }));
  return [...structure, ...invitations].map((entry) => ({
    ...entry,
    actor: users[creatorKey],
    workspace,
  }));
}

/** Replaces the one burst of seeding with five weeks of activity that is lower at weekends. */
export async function seedActivity(transaction, { name, idleHours }) {
  const workspaceId = getSeedId(name);
  await transaction.query('DELETE FROM workspace_activity WHERE workspace_id = $1', [workspaceId]);
  await transaction.query(
    `INSERT INTO workspace_activity (workspace_id, day, change_count, message_count, last_activity_at)
     SELECT $1, day, weight * (8 + abs(hashtext($2 || day)) % 70),
       weight * (abs(hashtext(day || $2)) % 24), at
     FROM generate_series($3::timestamptz, now() - interval '35 days', '-24 hours') AS at,
       LATERAL (SELECT (at AT TIME ZONE 'UTC')::date AS day) AS days,
       LATERAL (SELECT CASE WHEN extract(isodow FROM day) > 5 THEN 0.15 ELSE 1 END AS weight) AS weights`,
    [workspaceId, name, getTime(idleHours / 24)],
  );
}
