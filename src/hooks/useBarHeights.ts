import { useWindowShape } from './useWindowShape';

const UPRIGHT = { tabBar: 56, adSlot: 50 };
const SIDEWAYS = { tabBar: 45, adSlot: 32 };

export function useBarHeights(): typeof UPRIGHT {
  return useWindowShape().isSideways ? SIDEWAYS : UPRIGHT;
}
