import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '@/actions/action';
import { CORNER, GAP, STROKE } from '@/theme/metrics';
import type { Ink } from '@/theme/palettes';
import { paletteStyles } from '@/theme/styles';

import { useLargeText, useWords } from '../context';
import { Icon } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

const INKS = {
  outlined: { icon: 'accent', label: 'text' },
  filled: { icon: 'onFill', label: 'onFill' },
  caution: { icon: 'warning', label: 'warning' },
  danger: { icon: 'onFill', label: 'onFill' },
} satisfies Record<string, { icon: Ink; label: Ink }>;

interface ButtonProps {
  action: Pick<Action, 'label' | 'icon' | 'run'>;
  look?: keyof typeof INKS;
  /** `tile` puts the icon over the label; `icon` leaves the label to the screen reader. */
  shape?: 'bar' | 'tile' | 'huge' | 'icon';
  /** Shown in place of a label that is too long for its tile. */
  short?: string;
  disabled?: boolean;
}

export function Button({ action, look = 'outlined', shape = 'bar', short, disabled }: ButtonProps) {
  const styles = useStyles();
  const label = useWords().show(action.label);
  const wordsOnly = useLargeText() && shape !== 'icon';

  return (
    <Touch
      label={label}
      disabled={disabled}
      onPress={() => action.run('')}
      style={[styles.button, styles[look], styles[shape]]}
    >
      {!wordsOnly && (
        <Icon name={action.icon} ink={INKS[look].icon} size={shape === 'huge' ? 44 : 28} />
      )}
      {shape !== 'icon' && (
        <Words
          face="bold"
          size={({ bar: 'body', tile: 'small', huge: 'display' } as const)[shape]}
          ink={INKS[look].label}
          centred
        >
          {short ?? label}
        </Words>
      )}
    </Touch>
  );
}

/** Buttons share a line, and wrap when their words do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = paletteStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
    padding: GAP.sm,
    borderRadius: CORNER.lg,
    borderWidth: STROKE,
  },
  bar: { flexGrow: 1, paddingHorizontal: GAP.md },
  tile: { flexGrow: 1, flexDirection: 'column', gap: 0, paddingHorizontal: GAP.xs },
  huge: { flexGrow: 1, minHeight: 120, gap: GAP.md },
  icon: {},
  outlined: { borderColor: palette.border, backgroundColor: palette.card },
  filled: { borderColor: palette.accent, backgroundColor: palette.accent },
  caution: { borderColor: palette.warning, backgroundColor: palette.card },
  danger: { borderColor: palette.warning, backgroundColor: palette.warning },
}));
