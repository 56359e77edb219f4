import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toasts';
import { useServices } from '../../hooks/useStores';

interface Props {
  label: string;
  title: string;
  text(): string;
}

export function ShareButton({ label, title, text }: Props): ReactNode {
  const { device } = useServices();
  function share(): void {
    device
      .shareText(title, text())
      .catch(() => showToast('danger', 'Couldn’t open the share sheet'));
  }
  return (
    <IconButton icon="share-variant-outline" label={label} onPress={share} />
  );
}
