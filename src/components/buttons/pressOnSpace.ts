import type { Role } from 'react-native';

/** Extra props that make Space press a control. Phones do this themselves. */
export const pressOnSpace: (role: Role, onPress: () => void) => object | null = () => null;
