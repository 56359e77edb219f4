import type { ReactElement } from 'react';

interface GlyphProps {
  path: string;
  /** Left out when words beside it say the same. */
  label?: string;
}

export function Glyph({ path, label }: GlyphProps): ReactElement {
  return (
    <svg className="glyph" viewBox="0 0 24 24" role="img" aria-hidden={!label}>
      {label && <title>{label}</title>}
      <path d={path} />
    </svg>
  );
}
