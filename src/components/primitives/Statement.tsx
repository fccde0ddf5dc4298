import { View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { GAP } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { Icon } from './Icon';
import { Medallion } from './Medallion';
import { capitalised, Words } from './Words';

interface StatementProps {
  icon: IconName;
  title: string;
  details: string[];
  ink?: 'accent' | 'warning';
  size?: 'display' | 'title';
}

/** The one thing that a screen has to tell: a state, an empty list, a caller. */
export function Statement({
  icon,
  title,
  details,
  ink = 'accent',
  size = 'title',
}: StatementProps) {
  const styles = useStyles();
  return (
    <View style={styles.statement}>
      <Medallion ink={ink}>
        <Icon name={icon} size={46} ink={ink} />
      </Medallion>
      <Words size={size} face="bold" ink={ink === 'warning' ? ink : 'text'} centred>
        {capitalised(title)}
      </Words>
      {details.map((detail) => (
        <Words key={detail} ink="quiet" centred>
          {capitalised(detail)}
        </Words>
      ))}
    </View>
  );
}

const useStyles = paletteStyles(() => ({
  statement: { flexGrow: 1, justifyContent: 'center', gap: GAP.md, paddingVertical: GAP.lg },
}));
