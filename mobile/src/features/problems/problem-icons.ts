import type { ProblemType } from '@fleetbook/domain/problems/problems.schemas';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hand from 'lucide-react-native/icons/hand';
import PackageX from 'lucide-react-native/icons/package-x';
import Wrench from 'lucide-react-native/icons/wrench';

export const PROBLEM_ICONS: Record<ProblemType, LucideIcon> = {
  delay: Clock,
  breakdown: Wrench,
  siteClosed: DoorClosed,
  goodsRefused: Hand,
  damage: PackageX,
};
