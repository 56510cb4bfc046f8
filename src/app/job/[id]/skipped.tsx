import { useLocalSearchParams } from 'expo-router';
import { HashList } from '@/screens/job/HashList';

export default function SkippedPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HashList id={id} status="error" />;
}
