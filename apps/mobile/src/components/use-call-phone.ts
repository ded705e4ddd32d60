import type { PhoneNumber } from '@campus-helper/core/phone/phone-number';
import { setStringAsync } from 'expo-clipboard';
import { useAdapters } from '../adapters/adapters';
import { useToasts } from '../ui/toast-store';

/** Returns a function that opens the dialer, and offers to copy the number when no call starts. */
export function useCallPhone(): (phoneNumber: PhoneNumber) => void {
  const { dialer } = useAdapters();
  const { showToast } = useToasts();

  async function copyNumber(displayText: string): Promise<void> {
    const isCopied = await setStringAsync(displayText);
    showToast({ message: isCopied ? `Copied ${displayText}` : `Couldn’t copy ${displayText}` });
  }

  async function callPhone({ url, displayText }: PhoneNumber): Promise<void> {
    if (await dialer.dial(url)) return;
    showToast({
      message: `No call was started. The number is\n${displayText}.`,
      action: { label: 'Copy number', onPress: () => void copyNumber(displayText) },
      isPersistent: true,
    });
  }

  return (phoneNumber) => void callPhone(phoneNumber);
}
