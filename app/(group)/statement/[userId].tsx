import { useLocalSearchParams } from 'expo-router';
import { StatementScreen } from '@/mobile/screens/statement/StatementScreen';

export default function StatementRoute() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <StatementScreen userId={userId} />;
}
