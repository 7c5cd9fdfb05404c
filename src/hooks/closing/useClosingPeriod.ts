import {useState} from 'react';
import {getClosingDate, getExportRange} from '../../domain/closing/closing';
import {useToday} from '../../i18n/useToday';
import type {ClosingPreview, Settings} from '../../types/api.generated';

/** Tracks the period of the month-end flow, from its choice to its export. */
export function useClosingPeriod(
  settings: Settings | undefined,
  initialDate: string | null,
) {
  const today = useToday();
  const [chosenDate, setChosenDate] = useState(initialDate);
  const [startedClosing, setStartedClosing] = useState<ClosingPreview | null>(
    null,
  );
  const closedThroughDate = settings?.closed_through_date ?? null;
  // Derived from the settings, so that it also holds for a closing whose response was lost.
  const hasJustClosed = startedClosing?.through === closedThroughDate;

  function chooseDate(date: string) {
    setChosenDate(date);
    setStartedClosing(null);
  }

  return {
    closingDate:
      settings && !hasJustClosed
        ? getClosingDate(chosenDate, settings, today)
        : null,
    exportRange:
      closedThroughDate === null
        ? null
        : getExportRange({
            from: hasJustClosed ? startedClosing.from : null,
            through: closedThroughDate,
          }),
    hasJustClosed,
    chooseDate,
    startClosing: setStartedClosing,
  };
}
