import { useEffect, useState, type ReactElement } from 'react';
import { SWITCH_CHOICES, type HostSwitches } from '../../host/switches';
import { fetchJson } from '../fetchJson';
import { usePhone } from '../phone/hooks';
import { Choice } from './controls';

const LABELS = {
  offer: 'Bundle on offer',
  content: 'Download',
  feedback: 'Feedback posts',
  connection: 'Host',
};

/** The switches live on the local host, and show a change once it has it. */
export function HostControls(): ReactElement {
  const url = `${usePhone().setup.hostUrl}/dev/switches`;
  const [switches, setSwitches] = useState<HostSwitches | 'lost'>();
  useEffect(() => {
    fetchJson<HostSwitches>(url).then(setSwitches, () => setSwitches('lost'));
  }, [url]);
  const change = (name: string, value: string): Promise<void> =>
    fetchJson<HostSwitches>(url, 'PATCH', { [name]: value }).then(
      setSwitches,
      () => setSwitches('lost'),
    );

  if (switches === 'lost') {
    return (
      <p role="alert">
        The local host is not answering. Check that the preview is still
        running, then reload this page.
      </p>
    );
  }
  return (
    <>
      {switches &&
        (Object.keys(LABELS) as (keyof typeof LABELS)[]).map((name) => (
          <Choice<string>
            key={name}
            label={LABELS[name]}
            choices={SWITCH_CHOICES[name]}
            value={switches[name]}
            onChange={(value) => change(name, value)}
          />
        ))}
    </>
  );
}
