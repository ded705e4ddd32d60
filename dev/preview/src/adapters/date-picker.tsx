import { useState } from 'react';
import type { DatePickerProps } from '../../../../apps/mobile/src/adapters/date-picker';
import { Button } from '../../../../apps/mobile/src/ui/button';
import { ModalSheet } from '../../../../apps/mobile/src/ui/modal-sheet';
import { useColors } from '../../../../apps/mobile/src/ui/theme';
import { FONT_FAMILIES, RADII } from '../../../../apps/mobile/src/ui/tokens';

export function DatePicker({ date, onSelect, onDismiss }: DatePickerProps) {
  const colors = useColors();
  const [pendingDate, setPendingDate] = useState(date);
  const isComplete = /^\d{4}-\d{2}-\d{2}$/.test(pendingDate);
  return (
    <ModalSheet
      title="Choose a date"
      onClose={onDismiss}
      footer={<Button label="Done" disabled={!isComplete} onPress={() => onSelect(pendingDate)} />}
    >
      <input
        type="date"
        aria-label="Date"
        value={pendingDate}
        onChange={(event) => setPendingDate(event.target.value)}
        style={{
          padding: 14,
          borderRadius: RADII.field,
          fontFamily: FONT_FAMILIES.regular,
          color: colors.text,
          background: colors.surface,
        }}
      />
    </ModalSheet>
  );
}
