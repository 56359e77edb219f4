/**
 * A phone number's digits, with its leading + if it has one. Null unless the
 * text is only digits, spaces, brackets and hyphens.
 */
export function dialString(text: string): string | null {
  const compact = text.replace(/[\s()\u2010-\u2015-]/g, '');
  return /^\+?\d+$/.test(compact) ? compact : null;
}

const WEB_ADDRESS =
  /^(https?:\/\/)?((?:[^\s/\\:@?#.]+\.)+[^\s/\\:@?#.]+(?::\d+)?(?:[/?#]\S*)?)$/i;

/** An http or https address, given https if it was typed bare; else null. */
export function webAddress(text: string): string | null {
  const match = WEB_ADDRESS.exec(text.trim());
  return match && (match[1]?.toLowerCase() ?? 'https://') + match[2];
}
