import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/mobile/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface Props<T> {
  query: Pick<UseQueryResult<T>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** Shows the data whenever there is any, so a failed refresh never takes away what was on screen. */
export function QueryView<T>({ query, children }: Props<T>) {
  const { data, error, fetchStatus, refetch } = query;
  if (data !== undefined) return children(data);

  if (error || fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Couldn’t load this"
        message={error?.message ?? 'Check your connection, then try again.'}
      >
        <Button label="Try again" variant="secondary" busy={fetchStatus === 'fetching'} onPress={refetch} />
      </EmptyState>
    );
  }

  return (
    <View style={styles.loading}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },
});
