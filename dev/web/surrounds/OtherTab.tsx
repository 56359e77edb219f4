import type { ReactElement } from 'react';

export function OtherTab(): ReactElement {
  return (
    <section className="cover" aria-label="Preview paused">
      <h2>The preview is open in another tab</h2>
      <button onClick={() => window.location.reload()}>Use it here</button>
    </section>
  );
}
