import {useState} from 'react';
import {useUpdateSettingsMutation} from '../../store/school/schoolApi';

/** Closes or reopens the books, provided that they are still closed through the date seen on mount. */
export function useClosedThroughDateChange(closedThroughDate: string | null) {
  const [expectedDate] = useState(closedThroughDate);
  const [updateSettings] = useUpdateSettingsMutation();
  return (date: string | null, submissionId: string) =>
    updateSettings({
      closed_through_date: date,
      expected_closed_through_date: expectedDate,
      submissionId,
    }).unwrap();
}
