import { useState, type ReactElement, type ReactNode } from 'react';
import { Permissions } from '../panel/Permissions';
import { useUsage } from '../phone/hooks';

interface SheetProps<Request> {
  title: string;
  /** Each new one opens the sheet. */
  requests: Request[];
  children(latest: Request): ReactNode;
}

function Sheet<Request>({
  title,
  requests,
  children,
}: SheetProps<Request>): ReactElement | null {
  const [answered, setAnswered] = useState(0);
  if (requests.length === answered) {
    return null;
  }
  return (
    <div className="scrim">
      <section className="sheet" role="dialog" aria-label={title}>
        <h2>{title}</h2>
        {children(requests[requests.length - 1])}
        <button autoFocus onClick={() => setAnswered(requests.length)}>
          Back to Headland
        </button>
      </section>
    </div>
  );
}

/** What a phone would show when the app hands over to the system. */
export function SystemSheets(): ReactElement {
  return (
    <>
      <Sheet title="Share sheet" requests={useUsage('shares')}>
        {({ title, text }) => (
          <>
            <strong>{title}</strong>
            <pre tabIndex={0}>{text}</pre>
          </>
        )}
      </Sheet>
      <Sheet title="Another app opens" requests={useUsage('addresses')}>
        {(address) => <pre>{address}</pre>}
      </Sheet>
      <Sheet title="System settings" requests={useUsage('settingsOpened')}>
        {() => <Permissions />}
      </Sheet>
    </>
  );
}
