export function isQrToken(text: string): boolean {
  return /^[\w-]{1,64}$/.test(text);
}

/** The public media page. `webUrl` has no trailing slash. */
export function buildQrUrl(webUrl: string, qrToken: string): string {
  return `${webUrl}/q/${qrToken}`;
}

/** Whether the text of a scanned code is a public media page under `webUrl`. */
export function isQrUrl(webUrl: string, text: string): boolean {
  const prefix = buildQrUrl(webUrl, '');
  return text.startsWith(prefix) && isQrToken(text.slice(prefix.length));
}
