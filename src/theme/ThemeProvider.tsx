import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import { MAX_TEXT_SCALE } from './measures';
import { palettes, type Palette, type Scheme } from './palettes';

export interface Theme {
  scheme: Scheme;
  colours: Palette;
  /** The app's own text-size setting. The system's applies on top of it. */
  textScale: number;
  /** Both together, for a box that has to be as wide as its text. */
  totalScale: number;
  /** Text is so large for this screen that things side by side should stack. */
  cramped: boolean;
  reducedMotion: boolean;
}

/** In points of screen width per unit of text scale. */
const CRAMPED_BELOW = 280;

const ThemeContext = createContext<Theme | null>(null);

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(
      (on) => on && setReduced(on),
    );
    const listening = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => listening.remove();
  }, []);
  return reduced;
}

interface Props {
  choice?: Scheme | 'system';
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({
  choice = 'system',
  textScale = 1,
  children,
}: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const { width, fontScale } = useWindowDimensions();
  const totalScale = Math.min(MAX_TEXT_SCALE, textScale * fontScale);
  const cramped = width / totalScale < CRAMPED_BELOW;
  const reducedMotion = useReducedMotion();
  const theme = useMemo(
    () => ({
      scheme,
      colours: palettes[scheme],
      textScale,
      totalScale,
      cramped,
      reducedMotion,
    }),
    [scheme, textScale, totalScale, cramped, reducedMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) {
    throw new Error('There is no ThemeProvider above this component');
  }
  return theme;
}

/** Makes a hook for a file's styles, which are built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
