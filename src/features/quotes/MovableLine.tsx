import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { QuoteLine } from '@/domain/quoteLine';
import { IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { themed } from '@/ui/theme';
import { space } from '@/ui/tokens';
import type { QuoteDraft } from './QuoteDraft';
import { text } from './text';

export function MovableLine({ line, draft }: { line: QuoteLine; draft: QuoteDraft }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text fill variant="strong" numberOfLines={2}>
        {line.label}
      </Text>
      <IconButton label={text.up} icon={ArrowUp} onPress={() => draft.move(line, -1)} />
      <IconButton label={text.down} icon={ArrowDown} onPress={() => draft.move(line, 1)} />
    </View>
  );
}

const useStyles = themed((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    paddingVertical: space.xs,
    backgroundColor: colours.plate,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
}));
