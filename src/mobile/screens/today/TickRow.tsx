import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { countOf } from '@/domain/words';
import { Button } from '@/mobile/components/Button';
import { Row } from '@/mobile/components/Row';
import { Text } from '@/mobile/components/Text';
import { Touchable } from '@/mobile/components/Touchable';
import { canTickYesterday, undoableTurn } from '@/mobile/controllers/ticking';
import type { TodayRow } from '@/mobile/controllers/today';
import { useClock } from '@/mobile/hooks/useClock';
import { useHousehold } from '@/mobile/hooks/useHousehold';
import { useTicks } from '@/mobile/hooks/useTicks';
import { space } from '@/mobile/theme';
import { TickBox } from './TickBox';

export function TickRow({ row: { chore, state, detail, points } }: { row: TodayRow }) {
  const { me, household } = useHousehold();
  const { tick, tickYesterday, undo } = useTicks();
  const done = state === 'done';
  const canUndo = useClock((now) => done && undoableTurn(chore, me.userId, now) !== undefined);
  const figure = (
    <Text aria-hidden variant="strong" tone={done ? 'good' : 'text'} tabular style={styles.end}>
      {`+${points}`}
    </Text>
  );
  const figureOrYesterday =
    state === 'overdue' && canTickYesterday(chore, me, household) ? (
      <Touchable
        aria-label={`I did ${chore.name} yesterday`}
        style={styles.yesterday}
        onPress={() => tickYesterday(chore)}
      >
        {figure}
        <Text variant="captionStrong" tone="accent" style={styles.end}>
          Yesterday?
        </Text>
      </Touchable>
    ) : (
      figure
    );
  return (
    <Row
      title={chore.name}
      done={done}
      detail={detail}
      detailTone={state === 'overdue' ? 'bad' : 'muted'}
      aria-label={`${chore.name}, ${detail}, ${countOf(points, 'point')}`}
      onPress={() => router.push(`/chore/${chore.id}`)}
      leadingControl={<TickBox label={chore.name} checked={done} onTick={() => tick(chore)} />}
      trailingControl={
        <View style={styles.slot}>
          {canUndo ? (
            <Button
              label="Undo"
              aria-label={`Undo ${chore.name}`}
              variant="quiet"
              compact
              style={styles.end}
              onPress={() => undo(chore)}
            />
          ) : (
            figureOrYesterday
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // One width for the points and for Undo, so that a long name does not wrap anew when it is ticked.
  slot: { minWidth: 82, alignItems: 'flex-end' },
  yesterday: { minHeight: 44, alignItems: 'flex-end', justifyContent: 'center' },
  end: { paddingHorizontal: space.xs },
});
