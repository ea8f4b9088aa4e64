import type { ColorName } from './themes';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const colorsByTone: Record<
  Tone,
  { background: ColorName; content: ColorName }
> = {
  neutral: { background: 'divider', content: 'secondaryText' },
  info: { background: 'primaryContainer', content: 'primary' },
  success: { background: 'successContainer', content: 'success' },
  warning: { background: 'warningContainer', content: 'warning' },
  error: { background: 'errorContainer', content: 'error' },
};
