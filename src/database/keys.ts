const team = (teamId: string): string => `team/${teamId}`;
const player = (teamId: string, playerId: string): string => `${team(teamId)}/player/${playerId}`;
const session = (teamId: string, sessionId: string): string => `${team(teamId)}/session/${sessionId}`;

/** A key starts with its owner's key, so the list of keys is the index and deleting an owner finds all it has. */
export const keys = {
  format: 'format',
  coach: 'coach',
  firstLaunch: 'billing/first-launch',
  trialEnded: 'billing/trial-ended',
  cachedEntitlement: 'billing/entitlement',
  localPurchase: 'billing/local-purchase',
  liveOptions: 'live-options',
  openedLink: 'opened-link',
  team,
  player,
  session,
  scan: (teamId: string, playerId: string, date: string): string =>
    `${player(teamId, playerId)}/scan/${date}`,
  formation: (teamId: string, formationId: string): string => `${team(teamId)}/formation/${formationId}`,
  matchClock: (teamId: string): string => `${team(teamId)}/clock`,
  liveRun: (teamId: string, sessionId: string): string => `${session(teamId, sessionId)}/run`,
  packed: (teamId: string, sessionId: string): string => `${session(teamId, sessionId)}/packed`,
  /** Where a damaged value goes before its key is written again. */
  setAside: (key: string): string => `${key}/damaged`,
};

/** Each captures the ids in its key, the team's first. */
export const keyPatterns = {
  team: /^team\/([^/]+)$/,
  player: /^team\/([^/]+)\/player\/([^/]+)$/,
  session: /^team\/([^/]+)\/session\/([^/]+)$/,
  scan: /^team\/([^/]+)\/player\/([^/]+)\/scan\/[^/]+$/,
  formation: /^team\/([^/]+)\/formation\/([^/]+)$/,
  liveRun: /^team\/([^/]+)\/session\/([^/]+)\/run$/,
};

export const isUnder = (owner: string, key: string): boolean => key.startsWith(`${owner}/`);

const OWNERS = /^(team\/[^/]+)(?:(\/(?:player|session|formation)\/[^/]+)\/|\/)/;

/** Tells whether a key's team, player or session is gone from these keys: a delete was cut off. */
export function orphanTest(allKeys: readonly string[]): (key: string) => boolean {
  const present = new Set(allKeys);
  return (key) => {
    const [, team, member] = OWNERS.exec(key) ?? [];
    return team !== undefined && !(present.has(team) && (!member || present.has(team + member)));
  };
}
