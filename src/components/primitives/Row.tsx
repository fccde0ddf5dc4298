import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Face } from '@/theme/fonts';
import type { IconName } from '@/theme/icons';
import { CORNER, GAP, STROKE } from '@/theme/metrics';
import { outlinedCard, paletteStyles } from '@/theme/styles';

import { useLargeText } from '../context';
import { Icon, IconTile } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

const MARKS = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

interface RowProps {
  title: string;
  subtitle?: string;
  subtitleFace?: Face;
  /** What a press does, for the screen reader, where the title does not say it. */
  verb?: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  /** It opens another screen. */
  leads?: boolean;
  caution?: boolean;
  onPress(): void;
  /** Further buttons, beside the row. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  subtitleFace,
  verb,
  icon,
  role = 'button',
  checked,
  leads,
  caution,
  onPress,
  children,
}: RowProps) {
  const styles = useStyles();
  const large = useLargeText();

  return (
    <View style={large ? styles.column : styles.line}>
      <Touch
        label={[title, subtitle, verb].filter(Boolean).join(', ')}
        role={role}
        aria-checked={role === 'button' ? undefined : checked}
        onPress={onPress}
        style={[styles.card, checked && role !== 'switch' && styles.chosen]}
      >
        {icon && <IconTile name={icon} ink={caution ? 'warning' : 'accent'} />}
        <View style={styles.words}>
          <Words face="bold" ink={caution ? 'warning' : 'text'}>
            {title}
          </Words>
          {subtitle ? (
            <Words size="small" face={subtitleFace} ink="quiet">
              {subtitle}
            </Words>
          ) : null}
        </View>
        {leads && !large && <Icon name="chevron-forward" ink="quiet" size={24} />}
        {(role === 'radio' || role === 'checkbox') && (
          <Icon name={MARKS[role][checked ? 1 : 0]} ink={checked ? 'accent' : 'quiet'} />
        )}
        {role === 'switch' && (
          <View style={[styles.track, checked && styles.trackOn]}>
            <View style={[styles.thumb, checked && styles.thumbOn]} />
          </View>
        )}
      </Touch>
      {children}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  line: { flexDirection: 'row', gap: GAP.sm },
  column: { gap: GAP.sm },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    padding: GAP.md,
    ...outlinedCard(palette),
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.tint },
  words: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  track: {
    width: 52,
    padding: GAP.xs,
    alignItems: 'flex-start',
    borderRadius: CORNER.pill,
    borderWidth: STROKE,
    borderColor: palette.border,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: CORNER.pill, backgroundColor: palette.quiet },
  thumbOn: { backgroundColor: palette.onFill },
}));
