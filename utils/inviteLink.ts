const INVITE_TOKEN_PATTERN = /(?:^|\bjoin\/)([0-9a-f]{32})\b/i;

/** Finds the token in a web link, an app link, a whole message that holds one, or a bare token. */
export function parseInviteToken(text: string): string | null {
  return INVITE_TOKEN_PATTERN.exec(text.trim())?.[1].toLowerCase() ?? null;
}
