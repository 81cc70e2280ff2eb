import { usePickerRecovery } from '@/hooks/photos/usePickerRecovery';

export function PickerRecovery(): null {
  usePickerRecovery();
  return null;
}
