import type { ColourName } from '../theme';

export type Tone = 'plain' | 'action' | 'good' | 'danger';

interface ToneColours {
  ink: ColourName;
  wash: ColourName;
  edge: ColourName;
}

export const TONES: Record<Tone, ToneColours> = {
  plain: { ink: 'ink', wash: 'wheatTop', edge: 'straw' },
  action: { ink: 'onAction', wash: 'action', edge: 'action' },
  good: { ink: 'good', wash: 'goodWash', edge: 'good' },
  danger: { ink: 'danger', wash: 'dangerWash', edge: 'danger' },
};
