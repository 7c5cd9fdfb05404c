import {createContext, type ReactNode} from 'react';

/** At this scale, two buttons still fit in one row on a 375 pt phone. */
const MAX_FIXED_BAR_FONT_SCALE = 1.4;

export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the text size of a header or footer, so that content still fits between it and the keyboard. */
export function FixedBarTextScale({children}: {children: ReactNode}) {
  return (
    <MaxFontScaleContext value={MAX_FIXED_BAR_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
