import { Text } from 'react-native';

export default function TodayRoute() {
  return <Text>Today</Text>;
}
