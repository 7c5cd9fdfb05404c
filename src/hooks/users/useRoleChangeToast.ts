import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import type {Role} from '../../types/api.generated';

/** Explains why screens appear or close when the current user's `role` changes. */
export function useRoleChangeToast(role: Role) {
  const {t} = useTranslation();
  const previousRole = useRef(role);
  useEffect(() => {
    if (role !== previousRole.current) {
      previousRole.current = role;
      showSuccessToast(t(`roleChange.${role}.done_self`));
    }
  }, [role, t]);
}
