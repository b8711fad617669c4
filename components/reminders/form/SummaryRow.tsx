import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { ignoreSecondTap } from '@/components/ui/TapShield';

interface Props extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'actions'> {
  /** Draws the sheet or dialog that the row opens. */
  children(close: () => void): ReactNode;
}

/** A rarer field: a row that states its value, and opens its controls. */
export function SummaryRow({ children, ...row }: Props) {
  const [open, setOpen] = useState(false);

  function close() {
    ignoreSecondTap();
    setOpen(false);
  }

  return (
    <>
      <ListRow
        {...row}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && children(close)}
    </>
  );
}
