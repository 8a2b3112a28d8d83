import { useEffect } from 'react';
import { useHousehold } from './useHousehold';

/** Reads a query again whenever the group changes, so it shows what others did without polling of its own. */
export function useRefetchOnChange({
  refetch,
}: {
  refetch: (options: { cancelRefetch: boolean }) => unknown;
}) {
  const { version } = useHousehold().household;
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [refetch, version]);
}
