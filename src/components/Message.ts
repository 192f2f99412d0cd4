import type { Tone } from '../theme/palettes';
import type { ButtonProps } from './Button';
import type { IconName } from './Icon';

/** A state that needs explaining: an icon, a heading, one sentence and the action that resolves it. */
export interface Message {
  icon: IconName | 'spinner';
  title: string;
  body: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}
