import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Brings a browser's keyboard into a sheet and back out. A phone's navigator does this itself. */
export const useDialogKeys: (closeButton: RefObject<View | null>, onClose: () => void) => void = () => {};
