import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space, themedStyles } from '../theme';
import { Banner } from './Banner';
import type { IconName } from './Icon';

type ToastTone = 'plain' | 'good' | 'danger';

const ICONS: Record<ToastTone, IconName> = {
  plain: 'information-outline',
  good: 'check-circle-outline',
  danger: 'alert-circle-outline',
};

export function showToast(tone: ToastTone, title: string, hint?: string): void {
  Toast.show({
    type: tone,
    text1: title,
    text2: hint,
    visibilityTime: hint ? 5000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(`${title}. ${hint ?? ''}`);
}

interface Props {
  type: string;
  isVisible: boolean;
  text1?: string;
  text2?: string;
}

function ToastCard({ type, isVisible, text1 = '', text2 }: Props): ReactNode {
  const styles = useStyles();
  const tone = type as ToastTone;
  return (
    isVisible && (
      <Banner
        aria-live="off"
        tone={tone}
        icon={ICONS[tone]}
        title={text1}
        hint={text2}
        style={styles.toast}
      />
    )
  );
}

const card: ToastConfig[string] = (toast) => <ToastCard {...toast} />;
const CONFIG: ToastConfig = { plain: card, good: card, danger: card };

/** Toasts lie over the title plate, hiding no content. Taps pass through them. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      type="plain"
      config={CONFIG}

      swipeable={false}
      topOffset={top + space.sm}
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    justifyContent: 'center',
    marginHorizontal: space.md,
    borderRadius: radius.plate,
    pointerEvents: 'none',
    boxShadow: `0 4px 12px ${colours.shadow}`,
  },
}));
