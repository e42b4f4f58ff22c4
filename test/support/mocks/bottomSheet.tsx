import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';
export { Fragment as BottomSheetModalProvider } from 'react';

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
}

/** Renders its children only while presented. The library's own mock always renders them. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? children : null;
}
