import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { GAP } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

interface GridProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  columns: 1 | 2 | 3;
  children: ReactNode;
}

/** Equal columns, or fewer where the words do not fit. */
export function Grid({ columns, children, ...group }: GridProps) {
  const styles = useStyles();
  const cell = [styles.cell, { minWidth: `${99.9 / columns}%` as const }];
  return (
    <View {...group} style={styles.grid}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}

const useStyles = paletteStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: GAP.xs },
}));
