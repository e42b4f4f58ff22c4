import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import type { GlyphName } from './Icon';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface SheetAction {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  /** Disables the action while offline. */
  needsNetwork?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  actions: readonly SheetAction[];
}

/** Calls `onClose` before the chosen action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isDisabled = ({ needsNetwork = false }: SheetAction): boolean => needsNetwork && !isOnline;
  return (
    <Sheet {...sheetProps}>
      {actions.some(isDisabled) && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('errors.offline')} />
      )}
      <View>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            disabled={isDisabled(action)}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
            style={isDisabled(action) && styles.disabled}
          >
            <ListRow icon={action.icon} title={action.label} isDestructive={action.isDestructive} />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
