import { ChoreEditor } from '@/mobile/screens/chores/editor/ChoreEditor';

export default function NewChoreRoute() {
  return <ChoreEditor />;
}
