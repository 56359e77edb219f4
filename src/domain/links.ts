export type LinkKind = 'exhibitor' | 'activity' | 'facility';

export interface LinkTarget {
  kind: LinkKind;
  id: string;
}

const LINK_PATH =
  /^\/*(exhibitor|activity|facility)\/([^?#]+?)\/?(?:[?#].*)?$/i;

export function pathTo({ kind, id }: LinkTarget): string {
  return `${kind}/${encodeURIComponent(id)}`;
}

export function linkTo(target: LinkTarget): string {
  return `headland://${pathTo(target)}`;
}

/** Null for a path that names nothing that the app can open. */
export function targetOf(path: string): LinkTarget | null {
  const match = LINK_PATH.exec(path.trim());
  try {
    return (
      match && {
        kind: match[1].toLowerCase() as LinkKind,
        id: decodeURIComponent(match[2]),
      }
    );
  } catch {
    return null;
  }
}
