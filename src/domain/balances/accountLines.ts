import type {AccountLine} from '../../types/api.generated';

export interface LineItem {
  line: AccountLine;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
  /** Whether the line is the account's last check, and nothing has explained its difference since. */
  hasOpenDifference: boolean;
}

function getMonth(line: AccountLine | undefined): string | undefined {
  return line?.date.slice(0, 7);
}

/** `lines` start with the account's latest line. */
export function toLineItems(lines: AccountLine[]): LineItem[] {
  const lastCheck = lines.find(line => line.check)?.check;
  const closingLine = lines.find(line => line.date === lastCheck?.date);
  const isDifferenceOpen =
    lastCheck?.transaction_id === null &&
    lastCheck.actual_minor !== closingLine?.balance_minor;
  return lines.map((line, index) => ({
    line,
    isFirstOfMonth: getMonth(line) !== getMonth(lines[index - 1]),
    isLastOfMonth: getMonth(line) !== getMonth(lines[index + 1]),
    hasOpenDifference: isDifferenceOpen && line.check === lastCheck,
  }));
}
