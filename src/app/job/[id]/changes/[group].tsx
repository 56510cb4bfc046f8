import { useLocalSearchParams } from 'expo-router';
import { GroupFiles } from '@/screens/update/GroupFiles';

export default function ChangesPage() {
  const { id, group } = useLocalSearchParams<{ id: string; group: string }>();
  return <GroupFiles id={id} name={group} />;
}
