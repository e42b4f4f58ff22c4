import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GlyphName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  actions: readonly { icon: GlyphName; label: string; onPress: () => void; isDestructive?: boolean }[];
}

/** Calls `onClose` before the chosen action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ icon, label, onPress, isDestructive }) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            trailing={null}
            isDestructive={isDestructive}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
